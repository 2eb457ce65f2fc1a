import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useIntakeMonth} from '../../features/medications/intakes/intakeHooks';
import type {IntakeMonth} from '../../features/medications/intakes/intakeMonth';
import {getMonthRange, getMonthStart} from '../../shared/datetime/calendarMonth';
import {formatDate} from '../../shared/datetime/dateFormat';
import type {LocalDate} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {MonthCalendar} from '../../shared/ui/calendar/MonthCalendar';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {DAY_MARKER_KINDS, type DayMarkerKind, getDayMarker} from './dayMarkers';
import {type DoseLine, DoseListRow} from './DoseListRow';

const listDoseLines = (
  {doses, asNeededLogs}: IntakeMonth,
  date: LocalDate,
  currentTime: Date,
): DoseLine[] => [
  ...doses
    .filter(dose => dose.date === date)
    .map((dose): DoseLine => ({
      ...dose,
      status: dose.log?.state ?? (dose.dueAt > currentTime ? 'planned' : 'overdue'),
    })),
  ...asNeededLogs
    .filter(log => log.date === date)
    .map((log): DoseLine => ({...log, status: 'taken'})),
];

type IntakeCalendarProps = {medicationId: string; onOpenDate: (date: LocalDate) => void};

/** One medication's month, with the doses of the selected day under it. */
export const IntakeCalendar = ({medicationId, onOpenDate}: IntakeCalendarProps): ReactElement => {
  const {t, i18n} = useTranslation('today');
  const now = useCurrentTime();
  const [monthStart, setMonthStart] = useState(getMonthStart(now.today));
  const [selectedDate, setSelectedDate] = useState(now.today);
  const query = useIntakeMonth({medicationId, monthStart}, now);

  const renderMonth = (month: IntakeMonth): ReactElement => {
    const kindsByDate: Partial<Record<LocalDate, DayMarkerKind>> = {
      ...Object.fromEntries(month.asNeededLogs.map(({date}) => [date, 'asNeeded' as const])),
      ...month.dayStatuses,
    };
    const shownKinds = DAY_MARKER_KINDS.filter(kind => Object.values(kindsByDate).includes(kind));
    const lines = listDoseLines(month, selectedDate, now.currentTime);
    return (
      <>
        <MonthCalendar
          monthStart={monthStart}
          range={{startDate: month.firstDate, endDate: getMonthRange(now.today).endDate}}
          today={now.today}
          selectedDate={selectedDate}
          legend={shownKinds.map(kind => getDayMarker(kind, t))}
          listMarkers={date => (kindsByDate[date] ? [getDayMarker(kindsByDate[date], t)] : [])}
          onChangeMonth={setMonthStart}
          onSelectDate={setSelectedDate}
        />
        {lines.length > 0 && (
          <RowGroup>
            <DoseListRow
              title={formatDate(selectedDate, 'weekdayAndDate', i18n.language)}
              lines={lines}
              onPress={() => onOpenDate(selectedDate)}
            />
          </RowGroup>
        )}
      </>
    );
  };

  return <QueryContent query={query}>{renderMonth}</QueryContent>;
};
