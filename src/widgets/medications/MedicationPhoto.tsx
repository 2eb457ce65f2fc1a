import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {RADIUS} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';

type MedicationPhotoProps = {path: string};

export const MedicationPhoto = ({path}: MedicationPhotoProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {fileStorage} = useDependencies();
  const {colors} = useTheme();
  return (
    <Image
      accessible
      role="img"
      aria-label={t('photo.label')}
      resizeMode="contain"
      source={{uri: fileStorage.getImageUri(path)}}
      style={[styles.photo, {backgroundColor: colors.surfaceMuted}]}
    />
  );
};

const styles = StyleSheet.create({
  photo: {width: '100%', height: 220, borderRadius: RADIUS.cell},
});
