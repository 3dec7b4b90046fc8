import { collapseWhitespace } from '@/domain/text';

// CommonMark's inline syntax, and the tags, maths, highlights and comments of notes apps.
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>~|$#^]|&(?=\w+;)|=(?==)|%(?=%)/g;

function escapeLine(line: string): string {
  return (
    line
      .replace(INLINE_SYNTAX_PATTERN, '\\$&')
      .replace(/^[-+=]/, '\\$&')
      .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2')
      // Indentation would be dropped, or start a code block.
      .replace(/^[ \t]+/, (indentation) => '\u00A0'.repeat(indentation.length))
  );
}

/** Returns Markdown that renders as `text`, with its line breaks and paragraphs. */
export function escapeMarkdown(text: string): string {
  const lines = text.split(/\r\n|\r|\n/).map((line) => escapeLine(line.trimEnd()));
  // Two trailing spaces are a hard line break.
  return lines.map((line, index) => (line && lines[index + 1] ? `${line}  ` : line)).join('\n');
}

/** Like escapeMarkdown, for text that must stay on one line. */
export function escapeInlineMarkdown(text: string): string {
  return escapeLine(collapseWhitespace(text));
}

export function formatBlockQuote(text: string): string {
  return escapeMarkdown(text)
    .split('\n')
    .map((line) => (line ? `> ${line}` : '>'))
    .join('\n');
}

/** Omits empty fields. Values are written as JSON, which is valid YAML. */
export function formatFrontMatter(
  fields: Record<string, string | number | string[] | null>,
): string {
  const lines = Object.entries(fields)
    .filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value !== null))
    .map(([name, value]) => `${name}: ${JSON.stringify(value)}`);
  return ['---', ...lines, '---'].join('\n');
}
