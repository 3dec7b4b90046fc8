import { html } from 'hono/html';

import type { BookMeta } from '@/domain/bookMeta';

const BAND_COLORS = ['#c8562d', '#2f6b5e', '#274a6d', '#7b3b5e', '#a67c24'];
const MAX_LINE_COUNT = 4;
const LINE_HEIGHT = 46;
const TITLE_LINE_PATTERN = /\S.{0,14}(?=\s|$)|\S+/g;

/** A three-band paperback jacket as SVG. */
export async function drawProviderCover({ title, authors }: BookMeta): Promise<string> {
  const color = BAND_COLORS[title.length % BAND_COLORS.length];
  const lines = (title.match(TITLE_LINE_PATTERN) ?? []).slice(0, MAX_LINE_COUNT);
  const top = 318 - (lines.length * LINE_HEIGHT) / 2;
  const titleElements = lines.map(
    (line, index) => html`<text x="200" y="${top + index * LINE_HEIGHT}">${line}</text>`,
  );
  const image = await html`<svg xmlns="http://www.w3.org/2000/svg" width="400" height="600">
    <path d="M0 0h400v600H0z" fill="${color}" />
    <path d="M0 170h400v260H0z" fill="#f6efdf" />
    <g fill="none" stroke="#f6efdf" stroke-width="3">
      <path d="M0 158h400M0 442h400M200 55l26 30-26 30-26-30z" />
      <circle cx="200" cy="520" r="34" />
      <circle cx="200" cy="520" r="18" fill="#f6efdf" />
    </g>
    <g font-family="Georgia, serif" font-size="40" text-anchor="middle" fill="#26201a">
      ${titleElements}
      <text x="200" y="${top + lines.length * LINE_HEIGHT}" font-size="22">${authors[0]}</text>
    </g>
  </svg>`;
  return image.toString();
}
