export const COVER_ASPECT_RATIO = 2 / 3;

export const CLOTH_COLORS = [
  '#27494b',
  '#5d3a21',
  '#2f3d5c',
  '#4a2f55',
  '#6b2430',
  '#2f4a33',
  '#7a3b24',
  '#3a3f45',
  '#4d4a24',
  '#1f4660',
  '#5c2a45',
  '#443227',
] as const;

const FRAME_PATTERNS = ['single', 'double', 'notched', 'banded'] as const;

export type FramePattern = (typeof FRAME_PATTERNS)[number];

interface CoverDesign {
  clothColor: string;
  framePattern: FramePattern;
}

/** 32-bit FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** One title always gets the same design, on every device. */
export function chooseCoverDesign(title: string): CoverDesign {
  const hash = hashText(title);
  return {
    clothColor: CLOTH_COLORS[hash % CLOTH_COLORS.length] ?? CLOTH_COLORS[0],
    framePattern: FRAME_PATTERNS[(hash >>> 16) % FRAME_PATTERNS.length] ?? FRAME_PATTERNS[0],
  };
}
