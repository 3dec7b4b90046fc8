export interface ImagePicker {
  /** Resolves to the URI of a photo, or to null when the reader cancels. */
  pickImage(): Promise<string | null>;
}

export interface ImageResizer {
  /** Encodes the image at `uri` as a JPEG that is at most `maxWidth` pixels wide. */
  resizeToJpeg(uri: string, maxWidth: number): Promise<Uint8Array>;
}
