import {groupItems} from '@apobell/contract/groupItems';

import type {SqlReader} from '../../shared/database/database';
import {addDays, type LocalDate, MAX_DATE} from '../../shared/datetime/localDate';
import type {ClockReading} from '../../shared/datetime/useCurrentTime';
import {compareText} from '../../shared/text/textOrder';
import type {Medication} from '../medications/medication';
import {listMedicationOverviews, type MedicationOverview} from '../medications/medicationOverviews';
import {findPractice, listPractices, type Practice} from './practiceRepository';

export const WEEK_COUNTS = [2, 4, 8];
export const DEFAULT_WEEK_COUNT = 4;

export type SupplyGroup = {
  /** Null for the medications that name no practice. */
  practice: Practice | null;
  /** What is low, is on order or runs out within the period. Never empty. */
  dueItems: MedicationOverview[];
  /** All medications of the practice that have not ended, since one request can cover them too. */
  medications: Medication[];
};

export type SupplyList = {
  /** Groups and their items are sorted by urgency. */
  groups: SupplyGroup[];
  /** Active medications that have no forecast, because their stock is not tracked. */
  untrackedMedications: Medication[];
};

const getUrgencyDate = ({stock}: MedicationOverview, today: LocalDate): LocalDate =>
  stock?.runOutDate ?? (stock?.isLow ? today : MAX_DATE);

/** Reads what the whole family needs within `weekCount` weeks. */
export const readSupplyList = async (
  reader: SqlReader,
  weekCount: number,
  clockReading: ClockReading,
): Promise<SupplyList> => {
  const {today} = clockReading;
  const lastDate = addDays(today, 7 * weekCount);
  const isDue = (item: MedicationOverview): boolean =>
    item.medication.orderDate !== null ||
    item.stock?.isLow ||
    getUrgencyDate(item, today) <= lastDate;

  const practices = await listPractices(reader);
  const items = (await listMedicationOverviews(reader, {}, clockReading))
    .filter(({medication}) => medication.status !== 'ended')
    .sort((first, second) =>
      compareText(getUrgencyDate(first, today), getUrgencyDate(second, today)),
    );
  const itemsByPractice = groupItems(items, ({medication}) =>
    findPractice(practices, medication.id),
  );
  return {
    groups: [...itemsByPractice]
      .map(([practice, practiceItems]) => ({
        practice,
        dueItems: practiceItems.filter(isDue),
        medications: practiceItems.map(({medication}) => medication),
      }))
      .filter(({dueItems}) => dueItems.length > 0),
    untrackedMedications: items
      .map(({medication}) => medication)
      .filter(
        ({status, stockCount, orderDate}) =>
          status === 'active' && stockCount === null && orderDate === null,
      ),
  };
};

export const listUnorderedMedications = ({dueItems}: SupplyGroup): Medication[] =>
  dueItems.map(({medication}) => medication).filter(({orderDate}) => orderDate === null);
