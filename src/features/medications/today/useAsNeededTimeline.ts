import {useState} from 'react';

import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {usePersonalMutation} from '../../core/storage/usePersonalMutation';
import {type AsNeededLog, restoreAsNeededDose, undoAsNeededDose} from '../intakes/asNeededIntakes';
import {listTimelineEntries, type TimelineEntry} from './asNeededTimeline';
import type {DailyOverview} from './dailyOverview';

type AsNeededTimeline = {
  entries: TimelineEntry[];
  undoDose: (log: AsNeededLog) => void;
  restoreDose: (log: AsNeededLog) => void;
};

/** An undone dose keeps its row, so that it can be restored and no other row moves under a second tap. */
export const useAsNeededTimeline = (overview: DailyOverview): AsNeededTimeline => {
  const now = useCurrentTime();
  const [undoneLogs, setUndoneLogs] = useState<AsNeededLog[]>([]);
  const removal = usePersonalMutation(({database}, logId: string) =>
    database.runTransaction(transaction => undoAsNeededDose(transaction, logId)),
  );
  const restoration = usePersonalMutation(({database}, log: AsNeededLog) =>
    database.runTransaction(transaction => restoreAsNeededDose(transaction, log)),
  );
  return {
    entries: listTimelineEntries(overview, undoneLogs, now),
    undoDose: log => {
      setUndoneLogs(logs => [...logs, log]);
      removal.mutate(log.id);
    },
    restoreDose: restoration.mutate,
  };
};
