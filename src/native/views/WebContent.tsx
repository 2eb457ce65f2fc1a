import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {WebView, type WebViewProps} from 'react-native-webview';

import type {WebContentProps} from '../../shared/dependencies/views';

const BLANK_URL = 'about:blank';

const getDocumentUrl = (url: string): string => url.replace(/\/?(#.*)?$/, '');

export const WebContent = ({
  html,
  baseUrl = BLANK_URL,
  label,
  mode,
  onOpenLink,
}: WebContentProps): ReactElement => {
  const isVideoPlayer = mode === 'videoPlayer';

  const decideNavigation: WebViewProps['onShouldStartLoadWithRequest'] = ({url, isTopFrame}) => {
    if ([BLANK_URL, getDocumentUrl(baseUrl)].includes(getDocumentUrl(url))) {
      return true;
    }
    // Only iOS reports the loads of an iframe.
    if (isTopFrame === false) {
      return isVideoPlayer;
    }
    onOpenLink(url);
    return false;
  };

  return (
    <WebView
      accessibilityLabel={label}
      source={{html, baseUrl}}
      style={styles.webView}
      // The library would open a URL outside this list itself, without asking `decideNavigation`.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={decideNavigation}
      onOpenWindow={event => onOpenLink(event.nativeEvent.targetUrl)}
      javaScriptEnabled={isVideoPlayer}
      allowsFullscreenVideo={isVideoPlayer}
      allowsInlineMediaPlayback={isVideoPlayer}
      mediaPlaybackRequiresUserAction={!isVideoPlayer}
      incognito
      thirdPartyCookiesEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
    />
  );
};

const styles = StyleSheet.create({
  // The default white would flash in the dark theme while the document loads.
  webView: {backgroundColor: 'transparent'},
});
