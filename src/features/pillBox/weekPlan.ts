import {groupItems} from '@apobell/contract/groupItems';

import type {SqlReader} from '../../shared/database/database';
import {addDays, listDates, type LocalDate, type LocalTime} from '../../shared/datetime/localDate';
import type {ZonedTime} from '../../shared/datetime/zonedTime';
import {readSetting} from '../core/settings/settingsRepository';
import {DAY_PERIODS} from '../medicationPlans/medicationPlan';
import {PERIOD_TIMES_SETTING, type PeriodTimes} from '../medicationPlans/periodTimes';
import {type DueDose, readDosesOfMedications} from '../medications/intakes/dueDoses';
import type {Dose, Medication} from '../medications/medication';
import {listMedications} from '../medications/medicationRepository';
import {isCourseOver} from '../medications/medicationState';
import {fromThousandths, hasThirds, toThousandths} from '../medications/thousandths';
import {belongsInBox, isPieceUnit} from './boxSuitability';
import {getCompartmentDate, groupByPeriod} from './compartments';

export const WEEK_DAY_COUNT = 7;

/** `compartments` holds the doses of each of `DAY_PERIODS`. */
type BoxDay = {date: LocalDate; compartments: DueDose[][]};

type RowRemark = 'formerStrength' | 'measuredUnit' | 'sharedCompartment' | 'paused' | 'recorded';

/** A medication whose strength or unit changes during the week has a row for each. */
export type WeekRow = {
  /** Has no name in it, because it is stored in a setting that outlives the medication. */
  id: string;
  medication: Medication;
  days: BoxDay[];
  total: Dose;
  times: LocalTime[];
  remarks: RowRemark[];
};

export type WeekPlan = {
  dates: LocalDate[];
  boxRows: WeekRow[];
  /** Drops, patches and whatever else is due but does not go into a box. */
  otherRows: WeekRow[];
  /** As needed, paused, without a schedule, or not due in this week. */
  medicationsWithoutDoses: Medication[];
};

/** Thirds are stored as 0.333 and 0.667, which would make six of them 1.998. */
const sumAmounts = (doses: Dose[]): number => {
  const amounts = doses.map(({amount}) =>
    hasThirds(toThousandths(amount)) ? Math.round(amount * 3) / 3 : amount,
  );
  return fromThousandths(toThousandths(amounts.reduce((sum, amount) => sum + amount, 0)));
};

const getRowKey = ({medication, unit}: DueDose): string => `${medication.name}/${unit}`;

const isPending = ({log, hiddenBy}: DueDose): boolean => !log && !hiddenBy;

type WeekLayout = {dates: LocalDate[]; periodTimes: PeriodTimes};

const createRow = (
  doses: DueDose[],
  currentName: string,
  {dates, periodTimes}: WeekLayout,
): Omit<WeekRow, 'id'> => {
  const [{medication, unit}] = doses;
  const pendingDoses = doses.filter(isPending);
  const dosesByDate = groupItems(pendingDoses, dose => getCompartmentDate(dose, periodTimes));
  const days = dates.map(date => ({
    date,
    compartments: groupByPeriod(dosesByDate.get(date) ?? [], periodTimes),
  }));
  const remarks: (RowRemark | false)[] = [
    medication.name !== currentName && 'formerStrength',
    belongsInBox(medication, unit) && !isPieceUnit(unit) && 'measuredUnit',
    days.some(day => day.compartments.some(({length}) => length > 1)) && 'sharedCompartment',
    doses.some(({hiddenBy}) => hiddenBy === 'paused') && 'paused',
    doses.some(({log}) => log) && 'recorded',
  ];
  return {
    medication,
    days,
    total: {amount: sumAmounts(pendingDoses), unit},
    times: [...new Set(pendingDoses.map(({time}) => time))].sort(),
    remarks: remarks.filter(remark => remark !== false),
  };
};

/** Arranges the doses of the seven days from `startDate` that are still ahead and unmarked. */
export const readWeekPlan = async (
  reader: SqlReader,
  {profileId, startDate}: {profileId: string; startDate: LocalDate},
  now: ZonedTime,
): Promise<WeekPlan> => {
  const dates = listDates({startDate, endDate: addDays(startDate, WEEK_DAY_COUNT - 1)});
  const periodTimes = await readSetting(reader, PERIOD_TIMES_SETTING);
  const medications = await listMedications(reader, {profileId}, now);
  // The last night extends into the eighth date.
  const query = {
    profileId,
    startDate,
    endDate: addDays(startDate, WEEK_DAY_COUNT),
    includesHidden: true,
  };
  const doses = (await readDosesOfMedications(reader, medications, query, now.timeZone)).filter(
    dose => dose.dueAt > now.currentTime && dates.includes(getCompartmentDate(dose, periodTimes)),
  );
  const dosesById = groupItems(doses, dose => dose.medicationId);
  const rows = medications.flatMap(({id, name}) =>
    [...groupItems(dosesById.get(id) ?? [], getRowKey).values()]
      .filter(rowDoses => rowDoses.some(isPending))
      .map((rowDoses, index, groups) => ({
        // Counted from the end, since the first row disappears when its doses have passed.
        id: `${id}/${groups.length - index}`,
        ...createRow(rowDoses, name, {dates, periodTimes}),
      })),
  );
  const isBoxRow = ({medication, total}: WeekRow): boolean => belongsInBox(medication, total.unit);
  return {
    dates,
    boxRows: rows.filter(isBoxRow),
    otherRows: rows.filter(row => !isBoxRow(row)),
    medicationsWithoutDoses: medications.filter(
      medication =>
        medication.status !== 'ended' &&
        !isCourseOver(medication, startDate) &&
        !rows.some(row => row.medication.id === medication.id),
    ),
  };
};

/** Returns the pieces in each compartment of a day. A part of a tablet is one piece. */
export const countPieces = ({boxRows}: WeekPlan, dayIndex: number): number[] =>
  DAY_PERIODS.map((_, periodIndex) =>
    boxRows
      .flatMap(({days}) => days[dayIndex].compartments[periodIndex])
      .filter(({unit}) => isPieceUnit(unit))
      .reduce((count, {amount}) => count + Math.ceil(amount), 0),
  );
