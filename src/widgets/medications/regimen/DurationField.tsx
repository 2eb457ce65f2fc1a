import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {replacePhase, setCourseEnd} from '../../../features/medications/regimen/regimenEdits';
import type {RegimenDraft} from '../../../features/medications/regimen/useRegimenDraft';
import {AmountField} from './AmountField';

type DurationFieldProps = {draft: RegimenDraft; phaseIndex: number};

/** Only the last phase may stay without a duration. */
export const DurationField = ({
  draft: {regimen, errors, setRegimen},
  phaseIndex,
}: DurationFieldProps): ReactElement => {
  const {t} = useTranslation('medications', {keyPrefix: 'regimen'});
  const phase = regimen.phases[phaseIndex];
  const isLast = phaseIndex === regimen.phases.length - 1;
  return (
    <AmountField
      label={t('duration')}
      unit={t('days')}
      placeholder={isLast && regimen.endDate === null ? t('ongoing') : undefined}
      error={errors[`phases.${phaseIndex}.dayCount`]}
      keyboardType="number-pad"
      value={phase.dayCount}
      onChange={dayCount =>
        setRegimen(
          isLast
            ? setCourseEnd(regimen, {dayCount})
            : replacePhase(regimen, phaseIndex, {...phase, dayCount}),
        )
      }
      onClear={isLast ? () => setRegimen(setCourseEnd(regimen, {})) : undefined}
    />
  );
};
