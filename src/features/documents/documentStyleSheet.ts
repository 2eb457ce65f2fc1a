import {COLORS, type ColorScheme} from '../../shared/theme/colors';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {TYPOGRAPHY} from '../../shared/theme/typography';

export const createDocumentStyleSheet = (colorScheme: ColorScheme, textScale: number): string => {
  const colors = COLORS[colorScheme];
  return `
html {
  color-scheme: ${colorScheme};
  color: ${colors.textPrimary};
  background: ${colors.surface};
  font: ${TYPOGRAPHY.value.fontSize * textScale}px/1.55 Inter, system-ui, sans-serif;
  -webkit-text-size-adjust: 100%;
}
body {
  margin: ${SPACING.chip}px ${SPACING.row}px ${SPACING.section}px;
  overflow-wrap: break-word;
  -webkit-hyphens: auto;
  hyphens: auto;
}
h1, h2, h3, h4, h5, h6 { margin: 1.5em 0 0.5em; font-size: 1rem; font-weight: 600; line-height: 1.3; }
h1 { margin-top: 0.5em; font-size: calc(0.75rem + 12px); font-weight: 700; }
h2 { font-size: 1.125rem; }
b, strong, th { font-weight: 600; }
p, ul, ol, figure, table { margin: 0 0 1em; }
ul, ol { padding-left: 1.3em; }
li { margin-bottom: 0.3em; }
a { color: ${colors.accent}; }
small { color: ${colors.textSecondary}; font-size: 0.8125rem; }
img { display: block; max-width: 100%; height: auto; margin-bottom: 1em; border-radius: ${RADIUS.control}px; }
blockquote { margin: 1em 0; padding-left: 1em; border-left: 3px solid ${colors.accentGraphic}; }
table { display: block; overflow-x: auto; border-collapse: collapse; font-size: 0.875rem; }
th, td { padding: 0.5em 0.75em; border: 1px solid ${colors.surfaceStrong}; text-align: left; vertical-align: top; }
th { background: ${colors.surfaceMuted}; }
details + details { border-top: 1px solid ${colors.surfaceStrong}; }
summary { display: flex; align-items: center; gap: ${SPACING.gutter}px; min-height: 36px; padding: 14px 0; }
summary:active { opacity: 0.7; }
summary::-webkit-details-marker { display: none; }
summary h2 { flex: 1; min-width: 0; margin: 0; font-size: 1rem; font-weight: 500; }
summary::after {
  content: '';
  width: 8px;
  height: 8px;
  margin: -4px 4px 0;
  border: solid ${colors.textSecondary};
  border-width: 0 1.5px 1.5px 0;
  transform: rotate(45deg);
}
details[open] > summary::after { margin-top: 4px; transform: rotate(225deg); }
details[open] > summary h2 { color: ${colors.accent}; }`;
};
