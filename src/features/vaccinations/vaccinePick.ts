import {groupItems} from '@apobell/contract/groupItems';
import type {Vaccine} from '@apobell/contract/vaccines';

import {countDaysBetween, type LocalDate} from '../../shared/datetime/localDate';
import type {Vaccination, VaccineChoice} from './vaccination';
import type {VaccinationFormValues} from './vaccinationForm';
import type {ScannedPack, VaccinationEditParams, VaccinePickParams} from './vaccinationRouteParams';
import {findVaccineByProductName} from './vaccineSearch';

export type VaccinePick = VaccineChoice & {
  pack?: ScannedPack;
  /** A scanned product that is no known vaccine. The form takes it only when the user insists. */
  needsConfirmation?: boolean;
};

export const NO_VACCINE: VaccineChoice = {vaccineCode: null, vaccineName: '', diseaseCodes: []};

const MAX_RECENT_COUNT = 5;
const MAX_SERIES_GAP_DAYS = 2 * 365;

export const toVaccineChoice = ({code, name, diseaseCodes}: Vaccine): VaccineChoice => ({
  vaccineCode: code,
  vaccineName: name,
  diseaseCodes,
});

export const readVaccinePick = (
  {vaccine, productName, isScannedProduct, diseaseCodes, pack}: VaccinePickParams,
  vaccines: Vaccine[],
): VaccinePick | null => {
  const listedVaccine =
    isScannedProduct && productName ? findVaccineByProductName(vaccines, productName) : vaccine;
  if (listedVaccine) {
    return {...toVaccineChoice(listedVaccine), pack};
  }
  if (!productName && !diseaseCodes && !pack) {
    return null;
  }
  return {
    vaccineCode: null,
    vaccineName: productName ?? '',
    diseaseCodes: diseaseCodes ?? [],
    pack,
    needsConfirmation: isScannedProduct,
  };
};

/** A scanned batch belongs to its pack and leaves with the vaccine. A typed batch stays. */
export const applyVaccinePick = (
  values: VaccinationFormValues,
  {vaccineCode, vaccineName, diseaseCodes, pack}: VaccinePick,
): VaccinationFormValues => {
  if (!pack && vaccineCode !== null && vaccineCode === values.vaccineCode) {
    return values;
  }
  const typedBatch = values.batch === values.pack?.batch ? '' : values.batch;
  return {
    ...values,
    vaccineCode,
    vaccineName,
    diseaseCodes,
    pack: pack ?? null,
    batch: pack?.batch ?? typedBatch,
  };
};

export const getVaccineKey = ({vaccineName, diseaseCodes}: VaccineChoice): string =>
  vaccineName || [...diseaseCodes].sort().join();

/** Returns the first distinct vaccines of `choices`. */
export const selectRecentVaccines = (choices: VaccineChoice[]): VaccineChoice[] =>
  [...groupItems(choices, getVaccineKey).values()]
    .slice(0, MAX_RECENT_COUNT)
    .map(([choice]) => choice);

/**
 * Starts the next dose with the previous vaccine only if that was recent and all of its diseases
 * are due. Otherwise another product is likely, as for a child's booster after the six-fold one.
 */
export const getNextDoseParams = (
  previousDose: Vaccination | undefined,
  diseaseCodes: string[],
  today: LocalDate,
): VaccinationEditParams =>
  previousDose?.diseaseCodes.length === diseaseCodes.length &&
  (diseaseCodes.length === 0 || countDaysBetween(previousDose.date, today) <= MAX_SERIES_GAP_DAYS)
    ? {previousVaccinationId: previousDose.id}
    : {diseaseCodes};
