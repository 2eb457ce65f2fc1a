import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {Image, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {useImageFailure} from '../../features/core/api/useImageFailure';
import {useServices} from '../../features/core/services/ServicesContext';
import {RADIUS} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {Icon} from '../../shared/ui/Icon';

type RemoteImageProps = {
  /** Relative to the API address. */
  path: string;
  /** Omit it for a decorative image. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
};

export const RemoteImage = ({path, label, resizeMode, style}: RemoteImageProps): ReactElement => {
  const {apiClient} = useServices();
  const {colors} = useTheme();
  const {hasFailed, reportFailure} = useImageFailure(path);

  return (
    <View
      aria-hidden={!label}
      style={[styles.frame, {backgroundColor: colors.surfaceMuted}, style]}>
      {hasFailed ? (
        <Icon icon={ImageOff} color="iconDecorative" size={32} />
      ) : (
        <Image
          accessible={Boolean(label)}
          aria-label={label}
          source={{uri: apiClient.getMediaUrl(path)}}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
          onError={reportFailure}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
