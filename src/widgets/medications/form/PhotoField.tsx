import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../../features/core/services/ServicesContext';
import {useExternalLinks} from '../../../features/links/useExternalLinks';
import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {getPhotoPath, pickMedicationPhoto} from '../../../features/medications/medicationPhotos';
import type {PhotoRequest} from '../../../shared/dependencies/fileServices';
import {SPACING} from '../../../shared/theme/metrics';
import {Button} from '../../../shared/ui/buttons/Button';
import {IconButton} from '../../../shared/ui/buttons/IconButton';
import {Banner} from '../../../shared/ui/feedback/Banner';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {MedicationPhoto} from '../MedicationPhoto';

type PhotoFieldProps = {control: MedicationControl};

export const PhotoField = ({control}: PhotoFieldProps): ReactElement => {
  const {t} = useTranslation(['medications', 'common']);
  const services = useServices();
  const {openAppSettings} = useExternalLinks();
  const {field: storedField} = useController({control, name: 'photoUri'});
  const {field: pickedField} = useController({control, name: 'pickedPhoto'});
  const [failure, setFailure] = useState<'denied' | 'tooLarge' | 'failed' | null>(null);
  const path =
    pickedField.value?.path ??
    (storedField.value && getPhotoPath(services.fileStorage, storedField.value));

  const pickPhoto = async (source: PhotoRequest['source']): Promise<void> => {
    setFailure(null);
    const result = await pickMedicationPhoto(services, source).catch(
      () => ({kind: 'failed'}) as const,
    );
    if (result.kind === 'picked') {
      pickedField.onChange(result.file);
    } else if (result.kind !== 'cancelled') {
      setFailure(result.kind);
    }
  };

  const removePhoto = (): void => {
    storedField.onChange(null);
    pickedField.onChange(null);
  };

  return (
    <>
      {path !== null && (
        <View>
          <MedicationPhoto path={path} />
          <IconButton
            icon={Trash}
            label={t('photo.remove')}
            color="danger"
            background="surface"
            style={styles.remove}
            onPress={removePhoto}
          />
        </View>
      )}
      {failure && (
        <Banner
          tone="warning"
          message={t(`photo.${failure}`)}
          action={
            failure === 'denied'
              ? {title: t('common:openSettings'), onPress: openAppSettings}
              : undefined
          }
        />
      )}
      <WrapRow>
        <Button
          title={t('photo.camera')}
          icon={Camera}
          variant="tinted"
          style={styles.button}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          title={t('photo.library')}
          icon={Images}
          variant="tinted"
          style={styles.button}
          onPress={() => pickPhoto('library')}
        />
      </WrapRow>
    </>
  );
};

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: SPACING.gutter},
  remove: {position: 'absolute', top: SPACING.chip, right: SPACING.chip},
});
