import type {SqlReader} from '../../../shared/database/database';
import {type ZonedTime} from '../../../shared/datetime/zonedTime';
import {type AsNeededLog, listAsNeededLogs} from './asNeededIntakes';
import {listTrackedDoses} from './dayStatus';
import type {DoseQuery, DueDose} from './dueDoses';

type IntakeCounts = {
  takenCount: number;
  skippedCount: number;
  unrecordedCount: number;
  /** Of the marked doses, from 0 to 1. Null when none is marked. */
  takenShare: number | null;
};

/** Both lists are sorted oldest first. The counts cover `doses` only. */
export type IntakeHistory = IntakeCounts & {doses: DueDose[]; asNeededLogs: AsNeededLog[]};

const countIntakes = (doses: DueDose[]): IntakeCounts => {
  const takenCount = doses.filter(dose => dose.log?.state === 'taken').length;
  const skippedCount = doses.filter(dose => dose.log?.state === 'skipped').length;
  const markedCount = takenCount + skippedCount;
  return {
    takenCount,
    skippedCount,
    unrecordedCount: doses.length - markedCount,
    takenShare: markedCount > 0 ? takenCount / markedCount : null,
  };
};

/** An unmarked dose is included only if it fell due after the medication was entered. */
export const readIntakeHistory = async (
  reader: SqlReader,
  query: DoseQuery,
  now: ZonedTime,
): Promise<IntakeHistory> => {
  const doses = (await listTrackedDoses(reader, query, now)).filter(
    ({log, dueAt}) => log || dueAt <= now.currentTime,
  );
  return {...countIntakes(doses), doses, asNeededLogs: await listAsNeededLogs(reader, query)};
};
