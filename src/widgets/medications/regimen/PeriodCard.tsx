import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getLastDate} from '../../../features/medications/regimen/regimen';
import {setCourseEnd} from '../../../features/medications/regimen/regimenEdits';
import {COURSE_DAY_COUNTS} from '../../../features/medications/regimen/regimenPresets';
import type {RegimenDraft} from '../../../features/medications/regimen/useRegimenDraft';
import {DateTimeField} from '../../../shared/ui/fields/DateTimeField';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';
import {Card} from '../../../shared/ui/layout/Card';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
import {DurationField} from './DurationField';
import {PresetChips} from './PresetChips';

type PeriodCardProps = {draft: RegimenDraft};

export const PeriodCard = ({draft}: PeriodCardProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {regimen, errors, setRegimen} = draft;
  const presets = [
    {title: t('regimen.ongoing'), regimen: setCourseEnd(regimen, {})},
    ...COURSE_DAY_COUNTS.map(dayCount => ({
      title: t('schedule.dayCount', {count: dayCount}),
      regimen: setCourseEnd(regimen, {dayCount}),
    })),
  ];
  return (
    <>
      <SectionHeading title={t('regimen.period')} />
      <Card>
        {regimen.phases.length === 1 && (
          <>
            <PresetChips
              presets={presets}
              regimen={regimen}
              minChipWidth="30%"
              onChange={setRegimen}
            />
            <DurationField draft={draft} phaseIndex={0} />
          </>
        )}
        <FieldRow minFieldWidth={185}>
          <DateTimeField
            mode="date"
            label={t('regimen.startDate')}
            value={regimen.startDate}
            onChange={startDate => setRegimen({...regimen, startDate})}
          />
          <DateTimeField
            mode="date"
            label={t('regimen.endDate')}
            placeholder={t('regimen.noEndDate')}
            error={errors.endDate}
            value={draft.validRegimen ? getLastDate(draft.validRegimen) : regimen.endDate}
            minimumDate={regimen.startDate}
            onChange={endDate => setRegimen(setCourseEnd(regimen, {endDate}))}
            onClear={() => setRegimen(setCourseEnd(regimen, {}))}
          />
        </FieldRow>
      </Card>
    </>
  );
};
