import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import {useCameraAccess} from '../../features/scanner/useCameraAccess';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {EmptyState} from '../../shared/ui/feedback/EmptyState';
import {ScannerFrame} from './ScannerFrame';

type ScannerCameraProps = {
  isPaused?: boolean;
  /** Repeats while a code is in view. */
  onScan: (text: string) => void;
};

/** The camera with its permission, frame and torch. It grows to the free height of its screen. */
export const ScannerCamera = ({isPaused = false, onScan}: ScannerCameraProps): ReactElement => {
  const {t} = useTranslation(['scanner', 'common']);
  const {BarcodeScanner} = useDependencies();
  const {colors} = useTheme();
  const {openAppSettings} = useExternalLinks();
  const {permission, isScreenVisible} = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isActive = isScreenVisible && !isPaused;

  if (permission === 'denied') {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('camera.denied.title')}
        message={t('camera.denied.message')}
        action={{title: t('common:openSettings'), onPress: openAppSettings}}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('camera.failed.title')}
        message={t('camera.failed.message')}
        action={{title: t('camera.restart'), onPress: () => setHasFailed(false)}}
      />
    );
  }
  return (
    <>
      <View style={[styles.viewport, {backgroundColor: colors.backdrop}]}>
        {permission === 'granted' && (
          <>
            <View style={StyleSheet.absoluteFill}>
              <BarcodeScanner
                isActive={isActive}
                isTorchOn={isActive && isTorchOn}
                onScan={text => isActive && onScan(text)}
                onError={() => setHasFailed(true)}
              />
            </View>
            <ScannerFrame />
            <IconButton
              icon={isTorchOn ? FlashlightOff : Flashlight}
              label={t(isTorchOn ? 'camera.turnTorchOff' : 'camera.turnTorchOn')}
              color={isTorchOn ? 'textOnFill' : 'textPrimary'}
              background={isTorchOn ? 'accent' : 'surfaceMuted'}
              style={styles.torch}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </>
        )}
      </View>
      <AppText variant="metadata" color="textSecondary" isCentered>
        {t('camera.distanceHint')}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  viewport: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 240,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  torch: {position: 'absolute', right: SPACING.gutter, bottom: SPACING.gutter},
});
