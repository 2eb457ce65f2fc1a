import type {ReactElement} from 'react';
import {Image} from 'react-native';

import type {Medication} from '../../features/medications/medication';
import {getPhotoPath} from '../../features/medications/medicationPhotos';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {FormAvatar} from '../products/FormAvatar';

type MedicationAvatarProps = {
  medication: Pick<Medication, 'formCategory' | 'stockUnit' | 'photoUri'>;
  size?: number;
};

export const MedicationAvatar = ({medication, size = 48}: MedicationAvatarProps): ReactElement => {
  const {fileStorage} = useDependencies();
  if (medication.photoUri === null) {
    return (
      <FormAvatar category={medication.formCategory} doseUnit={medication.stockUnit} size={size} />
    );
  }
  return (
    <Image
      aria-hidden
      source={{uri: fileStorage.getImageUri(getPhotoPath(fileStorage, medication.photoUri))}}
      style={{width: size, height: size, borderRadius: size / 3}}
    />
  );
};
