import ExternalLink from 'lucide-react-native/icons/external-link';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../features/core/services/ServicesContext';
import {useExternalLinks} from '../../features/links/useExternalLinks';
import type {RootScreenProps} from '../../features/navigation/routes';
import {
  createVideoDocument,
  getVideoHost,
  resolveVideoSource,
} from '../../features/products/videoPlayer';
import {SPACING} from '../../shared/theme/metrics';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {Banner} from '../../shared/ui/feedback/Banner';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {Screen} from '../../shared/ui/layout/Screen';

export const ProductVideoScreen = ({route}: RootScreenProps<'ProductVideo'>): ReactElement => {
  const {t} = useTranslation(['products', 'common']);
  const {WebContent, apiClient, httpOptions, networkState} = useServices();
  const {openWebsite} = useExternalLinks();
  const {videoUrl} = route.params;
  const source = resolveVideoSource(videoUrl, apiClient.getMediaUrl);
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => networkState.subscribeToConnection(setIsConnected), [networkState]);

  const renderPlayer = (): ReactElement => {
    if (!source) {
      return (
        <EmptyState
          icon={VideoOff}
          title={t('video.unsupported.title')}
          message={t('video.unsupported.message')}
        />
      );
    }
    if (!isConnected) {
      return (
        <EmptyState
          icon={WifiOff}
          title={t('common:remote.offline.title')}
          message={t('video.connectionHint')}
          action={{title: t('common:retry'), onPress: () => setIsConnected(true)}}
        />
      );
    }
    return (
      <>
        <WebContent
          mode="videoPlayer"
          label={t('video.title')}
          html={createVideoDocument(source, {
            title: t('video.title'),
            failureMessage: t('video.failed'),
          })}
          baseUrl={httpOptions.baseUrl}
          onOpenLink={openWebsite}
        />
        {/* Another site's frame does not report a failure. */}
        {source.element === 'iframe' && (
          <Gutter style={styles.hint}>
            <Banner message={t('video.frameHint')} />
          </Gutter>
        )}
      </>
    );
  };

  return (
    <Screen
      title={t('video.title')}
      headerActions={
        getVideoHost(videoUrl) !== null && (
          <IconButton
            icon={ExternalLink}
            label={t('video.openInBrowser')}
            onPress={() => openWebsite(videoUrl)}
          />
        )
      }>
      {renderPlayer()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  hint: {paddingVertical: SPACING.gutter},
});
