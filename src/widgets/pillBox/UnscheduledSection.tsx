import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Medication} from '../../features/medications/medication';
import {getLatestRegimen} from '../../features/medications/medicationState';
import {listRegimenTimes} from '../../features/medications/regimen/regimen';
import {formatRegimen} from '../../features/medications/regimen/regimenFormat';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {MedicationAvatar} from '../medications/MedicationAvatar';

type UnscheduledSectionProps = {medications: Medication[]; onOpen: (medicationId: string) => void};

/** Says why each remaining medication has no dose in the week, so that none seems forgotten. */
export const UnscheduledSection = ({medications, onOpen}: UnscheduledSectionProps): ReactNode => {
  const {t} = useTranslation('pillBox');
  const {t: tMedication} = useTranslation('medications');

  const formatReason = (medication: Medication): string => {
    if (medication.status === 'paused') {
      return tMedication('status.paused');
    }
    const regimen = getLatestRegimen(medication);
    return listRegimenTimes(regimen).length > 0 ? t('noDose') : formatRegimen(regimen, tMedication);
  };

  return (
    medications.length > 0 && (
      <>
        <SectionHeading title={t('withoutDoses')} />
        <RowGroup>
          {medications.map(medication => (
            <ActionRow
              key={medication.id}
              leading={<MedicationAvatar medication={medication} size={40} />}
              title={medication.name}
              subtitle={formatReason(medication)}
              onPress={() => onOpen(medication.id)}
            />
          ))}
        </RowGroup>
      </>
    )
  );
};
