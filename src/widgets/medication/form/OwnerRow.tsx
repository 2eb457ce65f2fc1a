import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {MedicationControl} from '../../../features/medications/useMedicationForm';
import {useProfiles} from '../../../features/profiles/useProfiles';
import {ActionRow} from '../../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../../shared/ui/rows/RowLayout';
import {ProfileAvatar} from '../../profiles/ProfileAvatar';
import {ProfileSheet} from '../../profiles/ProfileSheet';

type OwnerRowProps = {control: MedicationControl; isNew: boolean};

/** Names the person. A new medication can be given to another profile before it is saved. */
export const OwnerRow = ({control, isNew}: OwnerRowProps): ReactElement | null => {
  const {t} = useTranslation('medication');
  const profiles = useProfiles();
  const {field} = useController({control, name: 'profileId'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const owner = profiles.find(({id}) => id === field.value);
  if (!owner) {
    return null;
  }
  const content = {
    title: t('owner', {name: owner.name}),
    leading: <ProfileAvatar profile={owner} />,
  };
  return (
    <>
      <RowGroup>
        {isNew && profiles.length > 1 ? (
          <ActionRow
            {...content}
            label={t('form.changeOwner', {name: owner.name})}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <RowLayout {...content} />
        )}
      </RowGroup>
      <ProfileSheet
        title={t('form.ownerTitle')}
        profiles={profiles}
        selectedProfileId={owner.id}
        isOpen={isSheetOpen}
        onSelect={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
