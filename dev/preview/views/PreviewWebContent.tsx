import type {ReactElement} from 'react';

import type {WebContentProps} from '../../../src/shared/dependencies/views';
import {FONTS} from '../../../src/shared/theme/typography';
import {readFont} from '../browserFiles';

const FONTS_BY_WEIGHT = {
  400: FONTS.regular,
  500: FONTS.medium,
  600: FONTS.semiBold,
  700: FONTS.bold,
};

/** Neither mode has both scripts and the preview's origin, which together would undo the sandbox. */
const SANDBOX_PERMISSIONS = {document: 'allow-same-origin', videoPlayer: 'allow-scripts'};

const registerFonts = (frameDocument: Document): void =>
  Object.entries(FONTS_BY_WEIGHT).forEach(async ([weight, fontFamily]) => {
    const content = new Uint8Array(await readFont(fontFamily));
    frameDocument.fonts.add(new FontFace('Inter', content, {weight}));
  });

export const PreviewWebContent = ({
  html,
  label,
  mode,
  onOpenLink,
}: WebContentProps): ReactElement => {
  const prepareDocument = (frameDocument: Document): void => {
    registerFonts(frameDocument);
    frameDocument.documentElement.style.scrollbarWidth = 'none';
    frameDocument.addEventListener('click', event => {
      const url = (event.target as Element).closest('a')?.getAttribute('href');
      if (url) {
        event.preventDefault();
        onOpenLink(url);
      }
    });
  };

  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox={SANDBOX_PERMISSIONS[mode]}
      allow="autoplay; fullscreen"
      style={{flex: 1, width: '100%', minHeight: 0, border: 'none'}}
      onLoad={({currentTarget: {contentDocument}}) =>
        contentDocument && prepareDocument(contentDocument)
      }
    />
  );
};
