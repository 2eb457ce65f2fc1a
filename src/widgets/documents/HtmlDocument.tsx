import type {ReactElement} from 'react';
import {Platform, useWindowDimensions} from 'react-native';

import {useServices} from '../../features/core/services/ServicesContext';
import {createThemedDocument} from '../../features/documents/themedDocument';
import {useExternalLinks} from '../../features/links/useExternalLinks';
import {useTheme} from '../../shared/theme/ThemeContext';
import {MAX_FONT_SCALE} from '../../shared/theme/typography';

type HtmlDocumentProps = {
  /** Sanitised by the server. Pass any added text through `escapeHtml`. */
  bodyHtml: string;
  label: string;
  /** The language of the content, for hyphenation and the screen reader's voice. */
  language?: string;
};

/** Fills a screen whose background is `surface`, and scrolls by itself. Runs no scripts. */
export const HtmlDocument = ({
  bodyHtml,
  label,
  language = 'de',
}: HtmlDocumentProps): ReactElement => {
  const {WebContent, apiClient} = useServices();
  const {colorScheme} = useTheme();
  const {fontScale} = useWindowDimensions();
  const {openWebsite} = useExternalLinks();
  const html = createThemedDocument({
    bodyHtml,
    language,
    colorScheme,
    // Android's web view applies the system font size by itself.
    textScale: Platform.OS === 'android' ? 1 : Math.min(fontScale, MAX_FONT_SCALE),
    mediaBaseUrl: apiClient.getMediaUrl('/media/'),
  });

  return <WebContent mode="document" html={html} label={label} onOpenLink={openWebsite} />;
};
