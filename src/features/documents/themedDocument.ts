import type {ColorScheme} from '../../shared/theme/colors';
import {createDocumentStyleSheet} from './documentStyleSheet';
import {escapeHtml} from './escapeHtml';

type ThemedDocumentOptions = {
  bodyHtml: string;
  language: string;
  colorScheme: ColorScheme;
  textScale: number;
  /** The absolute address of `/media/`, the only source that the document may load from. */
  mediaBaseUrl: string;
};

export const createThemedDocument = ({
  bodyHtml,
  language,
  colorScheme,
  textScale,
  mediaBaseUrl,
}: ThemedDocumentOptions): string => {
  const imageSource = escapeHtml(mediaBaseUrl);
  return `<!doctype html>
<html lang="${escapeHtml(language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src ${imageSource}; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${createDocumentStyleSheet(colorScheme, textScale)}</style>
</head>
<body>${bodyHtml.replaceAll(' src="/media/', ` src="${imageSource}`)}</body>
</html>`;
};
