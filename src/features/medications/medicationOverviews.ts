import type {SqlReader} from '../../shared/database/database';
import type {ZonedTime} from '../../shared/datetime/zonedTime';
import type {Medication} from './medication';
import {listMedications, type MedicationScope} from './medicationRepository';
import {readStockForecast, type StockForecast} from './stock/stockForecast';

/** `stock` is null when it is not tracked. */
export type MedicationOverview = {medication: Medication; stock: StockForecast | null};

export const listMedicationOverviews = async (
  reader: SqlReader,
  scope: MedicationScope,
  now: ZonedTime,
): Promise<MedicationOverview[]> => {
  const overviews: MedicationOverview[] = [];
  for (const medication of await listMedications(reader, scope, now)) {
    overviews.push({medication, stock: await readStockForecast(reader, medication, now)});
  }
  return overviews;
};
