/** The app's private storage. Paths are relative, because iOS moves the directory on update. */
export interface FileSystem {
  /** Returns a URI that an image view can load. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  readFile(path: string): Promise<Uint8Array>;
  /** Creates missing parent directories and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Returns the paths of the files in `directory`, or none when it is missing. */
  listFiles(directory: string): Promise<string[]>;
}
