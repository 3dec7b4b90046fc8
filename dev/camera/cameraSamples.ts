import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm';

import { FONTS } from '@/themes/typography';
import { SAMPLE_CODES } from '@test/fakes/sampleCodes';

import { renderSamplePage } from '../sampleLibrary/samplePages';
import { drawJpeg } from '../services/canvasImageResizer';

// Without this override, zxing-wasm loads its binary from a CDN.
prepareZXingModule({ overrides: { locateFile: (name: string) => `/vendor/zxing/${name}` } });

export async function decodeBarcode(image: Blob): Promise<string | undefined> {
  const [result] = await readBarcodes(image, { formats: ['EAN13', 'UPCA'] });
  return result?.text;
}

async function drawBarcode(code: string): Promise<Uint8Array> {
  const { image, error } = await writeBarcode(code, { format: 'EAN13', scale: 4 });
  if (!image) throw new Error(`Cannot encode ${code}: ${error}`);
  const bars = await createImageBitmap(image);
  return drawJpeg(600, 340, (context) => {
    context.fillStyle = '#d9d0bd';
    context.fillRect(0, 0, 600, 340);
    context.globalCompositeOperation = 'multiply';
    context.drawImage(bars, (600 - bars.width) / 2, 55, bars.width, 190);
    context.fillStyle = '#201b16';
    context.font = '30px monospace';
    context.textAlign = 'center';
    context.fillText(code.replace(/^(.)(.{6})/, '$1 $2 '), 300, 285);
  });
}

function drawCover(): Promise<Uint8Array> {
  return drawJpeg(800, 1200, (context) => {
    context.fillStyle = '#ecdcb4';
    context.fillRect(0, 0, 800, 1200);
    context.fillStyle = '#1f3d4a';
    context.fillRect(0, 900, 800, 300);
    context.textAlign = 'center';
    context.font = `120px "${FONTS.heading}"`;
    context.fillText('The Tidal', 400, 300);
    context.fillText('Orchard', 400, 440);
    context.font = `32px "${FONTS.regular}"`;
    context.fillText('A novel', 400, 560);
    context.font = `56px "${FONTS.medium}"`;
    context.fillText('MARA ELLISON', 400, 780);
  });
}

interface CameraSample {
  label: string;
  /** The app's fonts must be loaded. */
  drawImage: () => Promise<Uint8Array>;
}

export const CAMERA_SAMPLES = {
  tier1: { label: 'Barcode, tier 1', drawImage: () => drawBarcode(SAMPLE_CODES.tier1) },
  tier2: { label: 'Barcode, tier 2', drawImage: () => drawBarcode(SAMPLE_CODES.tier2) },
  tier3: { label: 'Barcode, tier 3', drawImage: () => drawBarcode(SAMPLE_CODES.tier3) },
  unknown: { label: 'Unknown ISBN', drawImage: () => drawBarcode(SAMPLE_CODES.unknown) },
  notIsbn: { label: 'Not a book', drawImage: () => drawBarcode(SAMPLE_CODES.notIsbn) },
  cover: { label: 'Front cover', drawImage: drawCover },
  firstPage: { label: 'Printed page', drawImage: () => renderSamplePage('first') },
  followingPage: { label: 'Following page', drawImage: () => renderSamplePage('following') },
} satisfies Record<string, CameraSample>;
