import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useState} from 'react';

import type {Diary} from '../../features/diaries/diaryEntry';
import {useSymptomMonth} from '../../features/diaries/diaryHooks';
import type {DiaryEntryParams} from '../../features/diaries/diaryRouteParams';
import {
  getSymptomDay,
  listLegendKinds,
  type SymptomKind,
} from '../../features/diaries/symptomCalendar';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import {useWallClockTime} from '../../features/diaries/useWallClockTime';
import {getMonthStart, shiftMonth} from '../../shared/datetime/calendarMonth';
import {formatDate} from '../../shared/datetime/dateFormat';
import type {LocalDate} from '../../shared/datetime/localDate';
import {splitWallClockTime, toWallClockTime} from '../../shared/datetime/wallClockTime';
import type {CalendarMarker} from '../../shared/ui/calendar/MarkerSymbol';
import {MonthCalendar} from '../../shared/ui/calendar/MonthCalendar';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {DiaryAvatar} from './DiaryAvatar';
import {EntryRow} from './EntryRow';

/** Entries can be added for this many months before the first one. */
const EARLIER_MONTH_COUNT = 12;

const MARKER_STYLES: Record<SymptomKind, Omit<CalendarMarker, 'label'>> = {
  migraine: {shape: 'diamond', color: 'chartSecondary'},
  bleeding: {shape: 'disc', color: 'danger', tint: 'dangerTint'},
  menstrualSymptoms: {shape: 'ring', color: 'danger'},
};

type SymptomCalendarProps = {diary: Diary; onOpenEntry: (params: DiaryEntryParams) => void};

/** Shows migraine and period together. A selected day lists its entries and adds one to `diary`. */
export const SymptomCalendar = ({diary, onOpenEntry}: SymptomCalendarProps): ReactElement => {
  const options = useDiaryTextOptions();
  const {t, language} = options;
  const currentTime = useWallClockTime();
  const {date: today, time} = splitWallClockTime(currentTime);
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [pressedDate, setPressedDate] = useState<LocalDate | null>(null);
  const selectedDate =
    pressedDate && getMonthStart(pressedDate) === monthStart ? pressedDate : null;
  const query = useSymptomMonth(diary.profileId, monthStart);
  const createMarker = (kind: SymptomKind): CalendarMarker => ({
    ...MARKER_STYLES[kind],
    label: t(`calendar.${kind}`),
  });

  return (
    <QueryContent query={query}>
      {month => (
        <>
          <MonthCalendar
            monthStart={monthStart}
            range={{
              startDate: shiftMonth(month.firstDate ?? today, -EARLIER_MONTH_COUNT),
              endDate: today,
            }}
            today={today}
            selectedDate={selectedDate}
            legend={listLegendKinds(month, diary.type).map(createMarker)}
            listMarkers={date => getSymptomDay(month, date, currentTime).kinds.map(createMarker)}
            onChangeMonth={setMonthStart}
            onSelectDate={setPressedDate}
          />
          {selectedDate && (
            <RowGroup>
              {getSymptomDay(month, selectedDate, currentTime).entries.map(entry => (
                <EntryRow
                  key={entry.id}
                  entry={entry}
                  options={options}
                  today={today}
                  leading={<DiaryAvatar type={entry.type} />}
                  onPress={() => onOpenEntry({type: entry.type, entryId: entry.id})}
                />
              ))}
              <ActionRow
                icon={Plus}
                title={t('calendar.addEntry', {
                  date: formatDate(selectedDate, 'dayAndMonth', language),
                })}
                onPress={() =>
                  onOpenEntry({
                    type: diary.type,
                    recordedAt: toWallClockTime({date: selectedDate, time}),
                  })
                }
              />
            </RowGroup>
          )}
        </>
      )}
    </QueryContent>
  );
};
