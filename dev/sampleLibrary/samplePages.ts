import { FONTS } from '@/themes/typography';

import { drawJpeg } from '../services/canvasImageResizer';

const PAGE = { width: 1200, height: 1600, margin: 170, headTop: 190, bodyTop: 310 };
const TYPE = { size: 44, lineSpacing: 74, indent: 56 };
const TILT_RADIANS = 0.012;

/** A leading tab indents a line. A line is justified unless the next one is indented. */
const SAMPLE_PAGES = {
  first: {
    pageNumber: 108,
    runningHead: 'THE SALT REGENT',
    lines: [
      'and the boats came in without a sound.',
      'Nobody on the quay asked for news.',
      '\tA harbour is a promise made deliber-',
      'ately, in stone, to people who have not',
      'yet been born. Its builders need the self-',
      'control to finish what they will never',
      'use themselves.',
      '\tMaren understood this only after the',
      'winter of the long tides, when the lamp-',
      'lighter fell ill and she climbed the tower',
      'in his stead. From there the town was',
      'small enough to forgive. She counted',
      'the windows as they brightened, one',
      'after another, and thought that to gov-',
      'ern a place was mostly to keep remem-',
    ],
  },
  following: {
    pageNumber: 109,
    runningHead: 'THE LONG TIDES',
    lines: [
      'bering who was still out on the water.',
      '\tIn the morning the council sent for',
      'the ledgers. She carried them down the',
      'hill herself, wrapped in oilcloth, and set',
      'them on the table without a word of ex-',
      'planation. The figures were in order.',
      '\tIt was the margins that troubled the',
      'old men. There she had written the',
      'name of every boat, and beside each',
      'name the hour at which it had come',
      'home, and beside some of the hours a',
      'few words about the weather. They',
      'asked her what such things had to do',
      'with the price of salt, and she said that',
      'she had often wondered what else the',
    ],
  },
};

export type SamplePageName = keyof typeof SAMPLE_PAGES;

type Context = OffscreenCanvasRenderingContext2D;

function drawBodyLine(context: Context, line: string, y: number, isJustified: boolean): void {
  const words = line.trim().split(' ');
  let x = PAGE.margin + (line.startsWith('\t') ? TYPE.indent : 0);
  const spareWidth = PAGE.width - PAGE.margin - x - context.measureText(words.join('')).width;
  const spaceWidth = isJustified ? spareWidth / (words.length - 1) : context.measureText(' ').width;
  for (const word of words) {
    context.fillText(word, x, y);
    x += context.measureText(word).width + spaceWidth;
  }
}

/** Returns a JPEG of a slightly tilted book page. A sentence runs from "first" into "following". */
export function renderSamplePage(name: SamplePageName): Promise<Uint8Array> {
  const { pageNumber, runningHead, lines } = SAMPLE_PAGES[name];
  const isLeftPage = pageNumber % 2 === 0;

  return drawJpeg(PAGE.width, PAGE.height, (context) => {
    context.fillStyle = '#efe6d4';
    context.fillRect(0, 0, PAGE.width, PAGE.height);
    context.rotate(TILT_RADIANS);
    context.fillStyle = '#26201a';

    context.font = `${TYPE.size}px ${FONTS.regular}, serif`;
    lines.forEach((line, index) => {
      const isJustified = !lines[index + 1]?.startsWith('\t');
      drawBodyLine(context, line, PAGE.bodyTop + index * TYPE.lineSpacing, isJustified);
    });

    context.font = `${TYPE.size * 0.8}px ${FONTS.regular}, serif`;
    context.textAlign = 'center';
    context.fillText(runningHead, PAGE.width / 2, PAGE.headTop);
    context.textAlign = isLeftPage ? 'left' : 'right';
    context.fillText(
      String(pageNumber),
      isLeftPage ? PAGE.margin : PAGE.width - PAGE.margin,
      PAGE.headTop,
    );
  });
}
