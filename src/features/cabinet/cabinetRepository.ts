import type {SqlReader, Transaction} from '../../shared/database/database';
import {saveRow} from '../../shared/database/rowWriter';
import {type LocalDate, MAX_DATE} from '../../shared/datetime/localDate';
import {compareText} from '../../shared/text/textOrder';
import type {CabinetPack} from './cabinetPack';
import {getUseByDate} from './packExpiry';

export type StoredPack = CabinetPack & {
  /** The result of `getUseByDate`. */
  useByDate: LocalDate | null;
  medicationName: string | null;
  /** The person who takes the medication. */
  profileName: string | null;
};

type PackRow = Omit<StoredPack, 'useByDate' | 'isLookupPending'> & {isLookupPending: number};

const selectPacks = async (
  reader: SqlReader,
  condition: string,
  parameters: string[] = [],
): Promise<StoredPack[]> => {
  const rows = await reader.selectRows<PackRow>(
    `SELECT packs.id, product_code AS productCode, is_lookup_pending AS isLookupPending,
       packs.product_id AS productId, packs.name, description, substance_names AS substanceNames,
       packs.form_category AS formCategory, expiry_date AS expiryDate, batch,
       opened_date AS openedDate, use_within_count AS useWithinCount,
       use_within_unit AS useWithinUnit, medication_id AS medicationId,
       medications.name AS medicationName, profiles.name AS profileName
     FROM cabinet_packs AS packs
     LEFT JOIN medications ON medications.id = medication_id
     LEFT JOIN profiles ON profiles.id = medications.profile_id
     WHERE ${condition} ORDER BY packs.name COLLATE NOCASE, packs.rowid`,
    parameters,
  );
  return rows
    .map(row => ({
      ...row,
      isLookupPending: row.isLookupPending === 1,
      useByDate: getUseByDate(row),
    }))
    .sort((first, second) =>
      compareText(first.useByDate ?? MAX_DATE, second.useByDate ?? MAX_DATE),
    );
};

/** Sorts by `useByDate`, with the packs that have none last. */
export const listPacks = (reader: SqlReader): Promise<StoredPack[]> => selectPacks(reader, '1');

export const listPendingPacks = (reader: SqlReader): Promise<StoredPack[]> =>
  selectPacks(reader, 'is_lookup_pending = 1');

/** `codes` are product codes or catalogue ids. */
export const listPacksByCode = (reader: SqlReader, codes: string[]): Promise<StoredPack[]> => {
  const placeholders = codes.map(() => '?').join(', ');
  return selectPacks(
    reader,
    `product_code IN (${placeholders}) OR packs.product_id IN (${placeholders})`,
    [...codes, ...codes],
  );
};

export const findPack = async (reader: SqlReader, packId: string): Promise<StoredPack | null> =>
  (await selectPacks(reader, 'packs.id = ?', [packId]))[0] ?? null;

export const savePack = (transaction: Transaction, pack: CabinetPack): Promise<void> =>
  saveRow(transaction, 'cabinet_packs', {
    id: pack.id,
    product_code: pack.productCode,
    is_lookup_pending: Number(pack.isLookupPending),
    product_id: pack.productId,
    name: pack.name,
    description: pack.description,
    substance_names: pack.substanceNames,
    form_category: pack.formCategory,
    expiry_date: pack.expiryDate,
    batch: pack.batch,
    opened_date: pack.openedDate,
    use_within_count: pack.useWithinCount,
    use_within_unit: pack.useWithinUnit,
    medication_id: pack.medicationId,
  });

export const deletePacks = async (transaction: Transaction, packIds: string[]): Promise<void> => {
  for (const packId of packIds) {
    await transaction.executeStatement('DELETE FROM cabinet_packs WHERE id = ?', [packId]);
  }
};
