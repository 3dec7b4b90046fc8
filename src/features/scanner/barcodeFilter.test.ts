import { BARCODE_ABSENCE_MS, createBarcodeFilter } from './barcodeFilter';

describe('createBarcodeFilter', () => {
  it('accepts a barcode once however long it stays in view', () => {
    const isFirstRead = createBarcodeFilter();
    const readTimes = Array.from({ length: 100 }, (_, index) => index * 500);

    expect(readTimes.filter((time) => isFirstRead('1', time))).toEqual([0]);
  });

  it('accepts a barcode again after BARCODE_ABSENCE_MS', () => {
    const isFirstRead = createBarcodeFilter();
    isFirstRead('1', 0);

    expect(isFirstRead('1', BARCODE_ABSENCE_MS)).toBe(true);
  });

  it('accepts each of two alternating barcodes once', () => {
    const isFirstRead = createBarcodeFilter();

    expect(['1', '2', '1', '2'].filter((code) => isFirstRead(code, 0))).toEqual(['1', '2']);
  });
});
