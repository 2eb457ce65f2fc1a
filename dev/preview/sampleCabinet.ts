import {type CabinetPack, createPack} from '../../src/features/cabinet/cabinetPack';
import {savePack} from '../../src/features/cabinet/cabinetRepository';
import type {Transaction} from '../../src/shared/database/database';
import {getMonthRange, shiftMonth} from '../../src/shared/datetime/calendarMonth';
import {addDays, type LocalDate} from '../../src/shared/datetime/localDate';

type SamplePack = Partial<CabinetPack> & {remainingMonths?: number; openedAgeDays?: number};

/** The PZNs are those of the demo catalogue, from which the app looks up the names. */
const PACKS: SamplePack[] = [
  {productCode: '90000133', remainingMonths: -4, batch: '2307A'},
  {productCode: '90000311', remainingMonths: 0, batch: 'N5512'},
  {productCode: '90000050', remainingMonths: 1, batch: 'G0931'},
  {productCode: '90000015', remainingMonths: 5, batch: 'L4471'},
  {productCode: '90000015', remainingMonths: 14, batch: 'M0218'},
  {productCode: '90000021', remainingMonths: 22, medicationId: 'sample-paracetamol'},
  {productCode: '90000073', remainingMonths: 9, batch: 'C7730'},
  {productCode: '90000340', remainingMonths: 30},
  {
    name: 'Hyaluron Augentropfen',
    formCategory: 'eye',
    remainingMonths: 16,
    openedAgeDays: 33,
    useWithinCount: 4,
  },
  {
    name: 'Ibuprofen Fiebersaft 40 mg/ml',
    formCategory: 'liquid',
    remainingMonths: 19,
    openedAgeDays: 2,
    useWithinCount: 6,
    useWithinUnit: 'months',
    medicationId: 'sample-ibuprofen',
  },
  {name: 'Sterile Kompressen', formCategory: 'patch'},
];

export const addSampleCabinet = async (
  transaction: Transaction,
  today: LocalDate,
): Promise<void> => {
  for (const [index, {remainingMonths, openedAgeDays, ...fields}] of PACKS.entries()) {
    const expiryDate =
      remainingMonths === undefined
        ? null
        : getMonthRange(shiftMonth(today, remainingMonths)).endDate;
    const openedDate = openedAgeDays === undefined ? null : addDays(today, -openedAgeDays);
    await savePack(
      transaction,
      createPack({
        id: `sample-pack-${index}`,
        isLookupPending: fields.productCode !== undefined,
        expiryDate,
        openedDate,
        ...fields,
      }),
    );
  }
};
