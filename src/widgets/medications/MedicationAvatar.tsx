import type {ReactElement} from 'react';
import {Image} from 'react-native';

import type {Medication} from '../../features/medications/medication';
import {getPhotoPath} from '../../features/medications/medicationPhotos';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {Avatar} from '../../shared/ui/Avatar';

type MedicationAvatarProps = {
  medication: Pick<Medication, 'id' | 'name' | 'photoUri'>;
  size?: number;
};

export const MedicationAvatar = ({medication, size = 48}: MedicationAvatarProps): ReactElement => {
  const {fileStorage} = useDependencies();
  if (medication.photoUri === null) {
    return <Avatar name={medication.name} recordId={medication.id} size={size} />;
  }
  return (
    <Image
      aria-hidden
      source={{uri: fileStorage.getImageUri(getPhotoPath(fileStorage, medication.photoUri))}}
      style={{width: size, height: size, borderRadius: size / 3}}
    />
  );
};
