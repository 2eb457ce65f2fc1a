import type {TFunction} from 'i18next';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Medication} from '../../features/medications/medication';
import {formatPhaseAt} from '../../features/medications/regimen/regimenFormat';
import {formatEffectiveTime} from '../../features/medications/timeline/timeFormat';
import {
  listTimelineEvents,
  type TimelineEvent,
} from '../../features/medications/timeline/timelineEvents';
import {useRegimenHistory} from '../../features/medications/timeline/timelineHooks';
import {getDayStart, splitWallClockTime} from '../../shared/datetime/wallClockTime';
import {joinTexts} from '../../shared/text/joinTexts';
import {Button} from '../../shared/ui/buttons/Button';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {type RowContent, RowLayout} from '../../shared/ui/rows/RowLayout';

const PAGE_SIZE = 5;

const getEventRow = (event: TimelineEvent, t: TFunction<'medications'>): RowContent => {
  const time =
    event.kind === 'lastDay' ? getDayStart(splitWallClockTime(event.time).date) : event.time;
  return {
    caption: formatEffectiveTime(time, t),
    title: t(`events.${event.kind}`),
    subtitle:
      'regimen' in event
        ? joinTexts([event.formerName, formatPhaseAt(event.regimen, time, t)], '\n')
        : undefined,
  };
};

type TimelineEventSectionProps = {medication: Medication};

/** When each start, change, pause and end took effect. */
export const TimelineEventSection = ({medication}: TimelineEventSectionProps): ReactElement => {
  const {t} = useTranslation('medications');
  const query = useRegimenHistory(medication.id);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  const renderEvents = (events: TimelineEvent[]): ReactNode =>
    events.length > 0 && (
      <>
        <SectionHeading title={t('events.title')} />
        <RowGroup>
          {events.slice(0, shownCount).map((event, index) => (
            <RowLayout key={index} {...getEventRow(event, t)} />
          ))}
          {events.length > shownCount && (
            <Button
              title={t('events.showEarlier')}
              variant="link"
              onPress={() => setShownCount(2 * shownCount)}
            />
          )}
        </RowGroup>
      </>
    );

  return (
    <QueryContent query={query}>
      {history => renderEvents(listTimelineEvents(history, medication.timelineTime))}
    </QueryContent>
  );
};
