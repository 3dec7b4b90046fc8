import type { ImageResizer } from '@/services/ImageServices';

const JPEG_QUALITY = 0.8;

/** Encodes what `draw` paints on a canvas of the given size. */
export async function drawJpeg(
  width: number,
  height: number,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2d context for a canvas of ${width} × ${height}`);
  draw(context);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createCanvasImageResizer(): ImageResizer {
  return {
    async resizeToJpeg(uri, maxWidth) {
      const image = await createImageBitmap(await (await fetch(uri)).blob());
      const width = Math.min(image.width, maxWidth);
      const height = Math.ceil((image.height * width) / image.width);
      return drawJpeg(width, height, (context) => {
        context.imageSmoothingQuality = 'high';
        context.drawImage(image, 0, 0, width, height);
      });
    },
  };
}
