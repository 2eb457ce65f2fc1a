import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type IntakeHistory} from '../../features/medications/intakes/intakeHistory';
import {useIntakeHistory} from '../../features/medications/intakes/intakeHooks';
import {formatDate} from '../../shared/datetime/dateFormat';
import {addDays, type LocalDate} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SegmentedTabs} from '../../shared/ui/buttons/SegmentedTabs';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Card} from '../../shared/ui/layout/Card';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {type DoseLine, DoseListRow} from './DoseListRow';
import {IntakeFigures} from './IntakeFigures';

const RANGE_DAY_COUNTS = [7, 30, 90];

/** Returns the dates that have a dose, newest first. */
const groupLinesByDate = ({doses, asNeededLogs}: IntakeHistory): [LocalDate, DoseLine[]][] => {
  const linesByDate: Record<LocalDate, DoseLine[]> = {};
  for (const dose of doses) {
    (linesByDate[dose.date] ??= []).push({...dose, state: dose.log?.state ?? 'unrecorded'});
  }
  for (const log of asNeededLogs) {
    (linesByDate[log.date] ??= []).push({...log, state: 'taken'});
  }
  return Object.entries(linesByDate).sort(([first], [second]) => (first < second ? 1 : -1));
};

type IntakeHistorySectionProps = {medicationId: string; onSelectDate: (date: LocalDate) => void};

export const IntakeHistorySection = ({
  medicationId,
  onSelectDate,
}: IntakeHistorySectionProps): ReactElement => {
  const {t, i18n} = useTranslation('medications');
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
      {query.data && (
        <RowGroup>
          {groupLinesByDate(query.data).map(([date, lines]) => (
            <DoseListRow
              key={date}
              title={formatDate(date, 'weekdayAndDate', i18n.language)}
              lines={lines}
              onPress={() => onSelectDate(date)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};
