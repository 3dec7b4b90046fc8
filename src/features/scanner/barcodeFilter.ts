/** A barcode that goes unreported for this long has left the camera's view. */
export const BARCODE_ABSENCE_MS = 2500;

/** Returns a function that is true only for the first read of a barcode that is held in view. */
export function createBarcodeFilter(): (code: string, now: number) => boolean {
  const lastReadTimes = new Map<string, number>();
  return (code, now) => {
    const lastReadTime = lastReadTimes.get(code) ?? -Infinity;
    lastReadTimes.set(code, now);
    return now - lastReadTime >= BARCODE_ABSENCE_MS;
  };
}
