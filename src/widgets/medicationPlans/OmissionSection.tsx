import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {OmittedMedication} from '../../features/medicationPlans/planReview';
import {listMedicationDoses} from '../../features/medications/intakes/dueDoses';
import type {Medication} from '../../features/medications/medication';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {Footnote} from '../../shared/ui/layout/Footnote';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';

type OmissionSectionProps = {
  kind: 'removed' | 'unlisted';
  omissions: OmittedMedication[];
  onChange: (medicationId: string, isContinued: boolean) => void;
};

export const OmissionSection = ({
  kind,
  omissions,
  onChange,
}: OmissionSectionProps): ReactElement | null => {
  const {t} = useTranslation('medicationPlans');
  const {today, timeZone} = useCurrentTime();
  if (omissions.length === 0) {
    return null;
  }

  const describeEnd = (medication: Medication): string => {
    const times = listMedicationDoses(medication, {startDate: today, endDate: today}, timeZone)
      .filter(({log}) => !log)
      .map(({time}) => time);
    return times.length > 0
      ? t('omissions.endedWithDoses', {times: times.join(', ')})
      : t('omissions.ended');
  };

  return (
    <>
      <SectionHeading title={t(`omissions.${kind}.title`)} />
      <RowGroup>
        {omissions.map(({medication, isContinued}) => (
          <SwitchRow
            key={medication.id}
            title={medication.name}
            subtitle={isContinued ? t('omissions.continued') : describeEnd(medication)}
            label={t('omissions.continueLabel', {name: medication.name})}
            isOn={isContinued}
            onChange={isOn => onChange(medication.id, isOn)}
          />
        ))}
      </RowGroup>
      <Footnote text={t(`omissions.${kind}.hint`)} />
    </>
  );
};
