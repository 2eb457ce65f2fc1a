/** A word up to a hyphen, with the spaces that follow it. */
const SEGMENT = /[^ -]*-+ *|[^ -]+ *| +/g;

type MeasureText = (text: string) => number;

const wrapParagraph = (text: string, maxWidth: number, measureText: MeasureText): string[] => {
  const fitsLine = (line: string): boolean => measureText(line.trimEnd()) <= maxWidth;
  if (fitsLine(text)) {
    return [text];
  }
  const segments = (text.match(SEGMENT) ?? []).flatMap(word =>
    fitsLine(word) ? [word] : [...word],
  );
  const lines = [''];
  for (const segment of segments) {
    if (fitsLine(lines[lines.length - 1] + segment)) {
      lines[lines.length - 1] += segment;
    } else {
      lines.push(segment);
    }
  }
  return lines.map(line => line.trimEnd());
};

/** Breaks at line feeds, spaces and hyphens, and inside a word that is wider than `maxWidth`. */
export const wrapLines = (text: string, maxWidth: number, measureText: MeasureText): string[] =>
  text.split('\n').flatMap(paragraph => wrapParagraph(paragraph, maxWidth, measureText));
