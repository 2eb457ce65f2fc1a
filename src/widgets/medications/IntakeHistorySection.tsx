import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useIntakeHistory} from '../../features/medications/intakes/intakeHooks';
import {addDays, type LocalDate} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Card} from '../../shared/ui/layout/Card';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {IntakeCalendar} from './IntakeCalendar';
import {IntakeFigures} from './IntakeFigures';

const RANGE_DAY_COUNTS = [7, 30, 90];

type IntakeHistorySectionProps = {medicationId: string; onSelectDate: (date: LocalDate) => void};

export const IntakeHistorySection = ({
  medicationId,
  onSelectDate,
}: IntakeHistorySectionProps): ReactElement => {
  const {t} = useTranslation('medications');
  const clockReading = useCurrentTime();
  const [dayCount, setDayCount] = useState(RANGE_DAY_COUNTS[0]);
  const range = {startDate: addDays(clockReading.today, 1 - dayCount), endDate: clockReading.today};
  const query = useIntakeHistory({medicationId, ...range}, clockReading);

  return (
    <>
      <SectionHeading title={t('history.title')} />
      <Card>
        <SegmentedTabs
          options={RANGE_DAY_COUNTS.map(count => ({
            value: count,
            title: t('schedule.dayCount', {count}),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
        <QueryContent query={query}>{history => <IntakeFigures history={history} />}</QueryContent>
      </Card>
      <IntakeCalendar medicationId={medicationId} onOpenDate={onSelectDate} />
    </>
  );
};
