import { FONTS } from '@/themes/typography';
import { createSeededRandom } from '@test/seededRandom';

import type { CoverArt, SampleBook } from './SampleBook';
import { drawJpeg } from '../services/canvasImageResizer';

const WIDTH = 400;
const HEIGHT = 600;
const MAX_LINE_LENGTH = 13;

type Context = OffscreenCanvasRenderingContext2D;
type Palette = CoverArt['palette'];

function fillPath(context: Context, path: string, color: string, opacity = 1): void {
  context.globalAlpha = opacity;
  context.fillStyle = color;
  context.fill(new Path2D(path));
  context.globalAlpha = 1;
}

function createCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

function drawHills(context: Context, [, ink, accent]: Palette): void {
  fillPath(context, createCirclePath(280, 320, 48), accent);
  fillPath(context, 'M0 400l90-95 70 80 60-45 90 80 90-60v240H0z', ink, 0.45);
  fillPath(context, 'M0 480l60-60 80 50 100-85 160 120v95H0z', ink, 0.7);
  fillPath(context, 'M0 530q120-60 220-10t180-10v90H0z', ink);
}

function drawWaves(context: Context, [, ink, accent]: Palette): void {
  fillPath(context, createCirclePath(200, 345, 85), accent);
  for (let index = 0; index < 7; index += 1) {
    fillPath(
      context,
      `M${-30 * index} ${350 + 36 * index}q40-26 80 0${'t80 0'.repeat(8)}V600H0z`,
      ink,
      0.35,
    );
  }
}

function drawOrbits(context: Context, [, ink, accent]: Palette): void {
  context.strokeStyle = ink;
  context.lineWidth = 2;
  for (let radius = 70; radius < 190; radius += 26) {
    context.stroke(new Path2D(createCirclePath(200, 420, radius)));
    fillPath(
      context,
      createCirclePath(200 + radius * Math.cos(radius * 2), 420 + radius * Math.sin(radius * 2), 8),
      ink,
    );
  }
  fillPath(context, createCirclePath(200, 420, 46), accent);
}

function drawArches(context: Context, [, ink, accent]: Palette): void {
  const createArchPath = (radius: number): string =>
    `M${200 - radius} 600V420a${radius} ${radius} 0 0 1 ${2 * radius} 0V600z`;
  for (const radius of [165, 130, 95]) fillPath(context, createArchPath(radius), ink, 0.45);
  fillPath(context, createArchPath(60), accent);
  fillPath(context, `M178 600l12-96h20l12 96z${createCirclePath(200, 490, 12)}`, ink);
}

function drawLeaves(context: Context, [, ink, accent]: Palette): void {
  for (const [x, top] of [
    [75, 340],
    [200, 280],
    [325, 350],
  ] as const) {
    fillPath(context, `M${x - 2} ${top}h4V600h-4z`, ink);
    for (let y = top + 60; y < HEIGHT + 40; y += 48) {
      fillPath(context, `M${x} ${y}q6-44 52-44q-6 44-52 44q-6-44-52-44q6 44 52 44z`, ink, 0.85);
    }
    fillPath(context, createCirclePath(x, top, 17), accent);
  }
}

function drawSkyline(context: Context, [, ink, accent]: Palette): void {
  const random = createSeededRandom(4);
  fillPath(context, createCirclePath(310, 310, 30), accent, 0.9);
  for (let x = 0; x < WIDTH; x += 58) {
    const top = random.nextInteger(330, 450);
    fillPath(context, `M${x} ${top}l28-20 28 20V600H${x}z`, ink);
    for (let y = top + 18; y < HEIGHT - 20; y += 34) {
      fillPath(
        context,
        `M${x + random.pickItem([11, 33])} ${y}h11v17h-11z`,
        accent,
        random.nextFloat(),
      );
    }
  }
}

const MOTIFS = {
  hills: drawHills,
  waves: drawWaves,
  orbits: drawOrbits,
  arches: drawArches,
  leaves: drawLeaves,
  skyline: drawSkyline,
};

function drawLettering(context: Context, book: SampleBook, color: string): void {
  const lines = book.title.match(new RegExp(`\\S.{0,${MAX_LINE_LENGTH - 1}}(?=\\s|$)`, 'g')) ?? [];
  context.fillStyle = color;
  context.textAlign = 'center';
  context.font = `54px "${FONTS.heading}"`;
  lines.forEach((line, index) => context.fillText(line, WIDTH / 2, 132 + index * 58));
  context.font = `20px "${FONTS.medium}"`;
  context.letterSpacing = '3px';
  context.fillText(book.authors.join(', ').toUpperCase(), WIDTH / 2, 58);
}

/** The app's fonts must be loaded. */
export function drawCoverArt(book: SampleBook, { motif, palette }: CoverArt): Promise<Uint8Array> {
  const [backgroundColor, , , letteringColor] = palette;
  return drawJpeg(WIDTH, HEIGHT, (context) => {
    fillPath(context, `M0 0h${WIDTH}v${HEIGHT}H0z`, backgroundColor);
    MOTIFS[motif](context, palette);
    drawLettering(context, book, letteringColor);
  });
}
