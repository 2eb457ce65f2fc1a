import type {SqlReader, Transaction} from '../../shared/database/database';
import {readZonedTime} from '../../shared/datetime/zonedTime';
import type {Clock} from '../../shared/dependencies/deviceServices';
import type {Services} from '../core/services/services';
import {listMedications} from '../medications/medicationRepository';
import {hasSerialNumber, type PackBarcode, parsePackBarcode} from '../scanner/packBarcode';
import {type CabinetPack, createPack} from './cabinetPack';
import {deletePacks, findPack, listPacksByCode, savePack} from './cabinetRepository';

export type ScanOutcome =
  | {
      kind: 'added';
      packId: string;
      /** The product was stored before the session, with no differing batch. */
      mayBeDuplicate: boolean;
      /** This code and the previous one may be on one pack; see `mergePair`. */
      canMerge: boolean;
    }
  | {kind: 'repeated'; packId: string}
  /** `text` was scanned before and has no serial number, so it may be on a second pack. */
  | {kind: 'ambiguous'; packId: string; text: string}
  | {kind: 'unreadable'};

/** `isOtherPack`: the user confirmed that an ambiguous `text` is on a further pack. */
export type Scan = {text: string; isOtherPack?: boolean};

type ScanSession = {
  /** Stores the scanned pack. Returns null for the plain barcode that follows a DataMatrix. */
  addScan: (scan: Scan) => Promise<ScanOutcome | null>;
  /** True when `text` is the earlier of two codes that can be merged. */
  isFirstOfPair: (text: string) => boolean;
  /** Makes one pack of the last two: a maker's EAN and a PZN, which no code links. */
  mergePair: () => Promise<ScanOutcome | null>;
};

type StoredScan = {text: string; barcode: PackBarcode; packId: string; mayBeDuplicate: boolean};

const hasPackDetails = ({batch, expiryDate}: CabinetPack | PackBarcode): boolean =>
  Boolean(batch ?? expiryDate);

const mayShareOnePack = (first: PackBarcode, second: PackBarcode): boolean =>
  Boolean(first.pzn) !== Boolean(second.pzn) && !(hasPackDetails(first) && hasPackDetails(second));

/** Keeps the first pack, which the user may already have edited. */
const mergePacks = async (
  transaction: Transaction,
  [firstScan, secondScan]: StoredScan[],
): Promise<CabinetPack | null> => {
  const first = await findPack(transaction, firstScan.packId);
  const second = await findPack(transaction, secondScan.packId);
  if (!first || !second) {
    return null;
  }
  const pack = {
    ...first,
    productCode: secondScan.barcode.pzn ?? first.productCode,
    isLookupPending: first.productId === null,
    batch: first.batch ?? second.batch,
    expiryDate: first.expiryDate ?? second.expiryDate,
    medicationId: first.medicationId ?? second.medicationId,
  };
  await savePack(transaction, pack);
  await deletePacks(transaction, [second.id]);
  return pack;
};

/** Returns the medication with this PZN, unless several people take it. */
const findMedicationId = async (
  reader: SqlReader,
  {pzn}: PackBarcode,
  clock: Clock,
): Promise<string | null> => {
  const medications = (await listMedications(reader, {}, readZonedTime(clock))).filter(
    ({productId, status}) => productId === pzn && status !== 'ended',
  );
  return medications.length === 1 ? medications[0].id : null;
};

/** Turns the codes of one visit to the camera into one record for each physical pack. */
export const createScanSession = ({clock, database}: Services): ScanSession => {
  // The keys contain serial numbers. They stay in memory and are discarded with the session.
  const packIdsByText = new Map<string, string>();
  const dataMatrixPackIds = new Set<string>();
  const pznsByGtin = new Map<string | undefined, string>();
  let previousScan: StoredScan | null = null;
  let mergeablePair: StoredScan[] | null = null;

  /** Returns the PZN first. A DataMatrix with both codes links a pack's EAN-13 to its PZN. */
  const resolveCodes = ({pzn, gtin}: PackBarcode): string[] => {
    if (pzn && gtin) {
      pznsByGtin.set(gtin, pzn);
    }
    return [pzn ?? pznsByGtin.get(gtin), gtin].flatMap(code => code ?? []);
  };

  const storeScan = async (
    transaction: Transaction,
    {text, isOtherPack}: Scan,
    barcode: PackBarcode,
  ): Promise<ScanOutcome | null> => {
    const {batch = null, expiryDate = null} = barcode;
    const codes = resolveCodes(barcode);
    const productPacks = await listPacksByCode(transaction, codes);
    const sessionIds = new Set(packIdsByText.values());
    const sessionPacks = isOtherPack ? [] : productPacks.filter(({id}) => sessionIds.has(id));
    // Many packs have a plain barcode and a DataMatrix, which the camera reports in either order.
    if (!hasPackDetails(barcode) && sessionPacks.some(({id}) => dataMatrixPackIds.has(id))) {
      return null;
    }
    const repeatedPack = sessionPacks.find(({id}) => id === packIdsByText.get(text));
    if (repeatedPack) {
      const packId = repeatedPack.id;
      return hasSerialNumber(text) ? {kind: 'repeated', packId} : {kind: 'ambiguous', packId, text};
    }
    const pack =
      sessionPacks.find(sessionPack => !hasPackDetails(sessionPack)) ??
      createPack({medicationId: await findMedicationId(transaction, barcode, clock)});
    const isLookupPending = pack.productId === null;
    await savePack(transaction, {
      ...pack,
      productCode: codes[0],
      isLookupPending,
      batch,
      expiryDate,
    });
    packIdsByText.set(text, pack.id);
    if (hasPackDetails(barcode)) {
      dataMatrixPackIds.add(pack.id);
    }
    const mayBeDuplicate = productPacks.some(
      other => !sessionIds.has(other.id) && (!batch || !other.batch || other.batch === batch),
    );
    const scan = {text, barcode, packId: pack.id, mayBeDuplicate};
    mergeablePair =
      previousScan && !sessionIds.has(pack.id) && mayShareOnePack(previousScan.barcode, barcode)
        ? [previousScan, scan]
        : null;
    previousScan = scan;
    return {kind: 'added', packId: pack.id, mayBeDuplicate, canMerge: mergeablePair !== null};
  };

  const storeMerge = async (
    transaction: Transaction,
    scans: StoredScan[],
  ): Promise<ScanOutcome | null> => {
    const pack = await mergePacks(transaction, scans);
    if (!pack?.productCode) {
      return null;
    }
    for (const {text, barcode} of scans) {
      packIdsByText.set(text, pack.id);
      pznsByGtin.set(barcode.gtin, pack.productCode);
      if (hasPackDetails(barcode)) {
        dataMatrixPackIds.add(pack.id);
      }
    }
    const mayBeDuplicate = scans.some(scan => scan.mayBeDuplicate);
    return {kind: 'added', packId: pack.id, mayBeDuplicate, canMerge: false};
  };

  return {
    addScan: async scan => {
      const barcode = parsePackBarcode(scan.text);
      return barcode
        ? database.runTransaction(transaction => storeScan(transaction, scan, barcode))
        : {kind: 'unreadable'};
    },
    isFirstOfPair: text => mergeablePair?.[0].text === text,
    mergePair: async () => {
      const scans = mergeablePair;
      mergeablePair = null;
      previousScan = null;
      return scans && database.runTransaction(transaction => storeMerge(transaction, scans));
    },
  };
};
