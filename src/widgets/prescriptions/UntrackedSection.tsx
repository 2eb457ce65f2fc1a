import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Medication} from '../../features/medications/medication';
import {useProfiles} from '../../features/profiles/useProfiles';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {MedicationAvatar} from '../medications/MedicationAvatar';

type UntrackedSectionProps = {medications: Medication[]; onSelect: (medicationId: string) => void};

export const UntrackedSection = ({medications, onSelect}: UntrackedSectionProps): ReactElement => {
  const {t} = useTranslation(['prescriptions', 'stock']);
  const profiles = useProfiles();
  return (
    <>
      <SectionHeading title={t('untracked')} />
      <RowGroup>
        {medications.map(medication => (
          <ActionRow
            key={medication.id}
            caption={profiles.find(({id}) => id === medication.profileId)?.name}
            title={medication.name}
            leading={<MedicationAvatar medication={medication} size={44} />}
            onPress={() => onSelect(medication.id)}
          />
        ))}
      </RowGroup>
      <Footnote text={t('stock:untracked')} />
    </>
  );
};
