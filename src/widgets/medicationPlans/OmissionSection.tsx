import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {OmittedMedication} from '../../features/medicationPlans/planReview';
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
  if (omissions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t(`omissions.${kind}.title`)} />
      <RowGroup>
        {omissions.map(({medication, isContinued}) => (
          <SwitchRow
            key={medication.id}
            title={medication.name}
            subtitle={t(isContinued ? 'omissions.continued' : 'omissions.ended')}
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
