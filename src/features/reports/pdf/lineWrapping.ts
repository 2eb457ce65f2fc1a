/** After spaces and hyphens but not before an amount's unit, and after the slash of `5 mg/25 mg`. */
const BREAK_OPPORTUNITY = /(?<=[ -])(?![ -]|(?<=\d )(?:[mµ]?g|ml|I\.E)\b)|(?<=g\/)(?=\d)/;

type MeasureText = (text: string) => number;

export const splitSegments = (text: string): string[] => text.split(BREAK_OPPORTUNITY);

const wrapParagraph = (text: string, maxWidth: number, measureText: MeasureText): string[] => {
  const fitsLine = (line: string): boolean => measureText(line.trimEnd()) <= maxWidth;
  const segments = splitSegments(text).flatMap(word => (fitsLine(word) ? [word] : [...word]));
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
  !text.includes('\n') && measureText(text) <= maxWidth
    ? [text]
    : text.split('\n').flatMap(paragraph => wrapParagraph(paragraph, maxWidth, measureText));
