import {classifyDosageForm} from '@apobell/contract/dosageForms';
import type {ProductSummary} from '@apobell/contract/products';

import type {SqlReader, Transaction} from '../../shared/database/database';
import {readZonedTime} from '../../shared/datetime/zonedTime';
import type {Clock} from '../../shared/dependencies/deviceServices';
import type {Services} from '../core/services/services';
import {
  compareMedicines,
  haveOtherStrengths,
  listMedicineMatches,
  toMedicine,
} from '../medications/comparison/medicineComparison';
import {saveMedication} from '../medications/medicationActions';
import {writeMedicationDetails} from '../medications/medicationRepository';
import {toMedicationInput} from '../medications/medicationState';
import {needsWeeklyWarning} from '../medications/regimen/weeklyRule';
import {fetchProductsByPzn} from '../products/pznLookup';
import {removeSchedule} from './planRegimen';
import {listSourcedMedications, type SourcedMedication} from './planRepository';
import {findRowName, getFormName, hasFallbackName} from './planWording';

/** What the catalogue revealed about a plan row that was saved without it. */
export type LookupFinding = {medication: SourcedMedication} & (
  | {kind: 'weekly'}
  | {kind: 'strength'; formerName: string}
  | {kind: 'overlap'; otherName: string; substances: string[]}
);

type PendingLookup = {medicationId: string; pzn: string};

/** Returns the medications with a PZN but no form: saved offline, or by release 1.0.0. */
export const listPendingLookups = (reader: SqlReader): Promise<PendingLookup[]> =>
  reader.selectRows<PendingLookup>(
    `SELECT id AS medicationId, product_id AS pzn FROM medications
     WHERE form_category IS NULL AND length(product_id) = 8 AND product_id NOT GLOB '*[^0-9]*'
     ORDER BY rowid`,
  );

/** Fills in the substances, composition key and form if the medication's lookup is pending. */
export const addProductDetails = (
  medication: SourcedMedication,
  products: ProductSummary[],
): SourcedMedication => {
  const product = products.find(({id}) => id === medication.productId);
  if (!product || medication.formCategory !== null) {
    return medication;
  }
  const {substances, compositionKey, formCategory} = toMedicine(product);
  return {...medication, compositionKey, formCategory, ...(substances.length > 0 && {substances})};
};

/** A name that the user typed stays, unless it states another strength than the plan's pack. */
const getResolvedName = (stored: SourcedMedication, products: ProductSummary[]): string => {
  const {name, source, productId} = stored;
  const product = products.find(({id}) => id === productId);
  if (!source || !product) {
    return name;
  }
  const rowName = findRowName(source.row, product) ?? name;
  const isProvisional = hasFallbackName(stored) || name === findRowName(source.row);
  return isProvisional || haveOtherStrengths(name, rowName) ? rowName : name;
};

const resolveMedication = (
  stored: SourcedMedication,
  products: ProductSummary[],
): SourcedMedication => {
  const medication = addProductDetails(stored, products);
  const formText = (stored.source && getFormName(stored.source.row)) || stored.name;
  return {
    ...medication,
    name: getResolvedName(stored, products),
    // Also ends the lookups of a PZN that the catalogue does not have.
    formCategory: medication.formCategory ?? classifyDosageForm(formText).formCategory,
  };
};

const saveResolution = async (
  transaction: Transaction,
  stored: SourcedMedication,
  products: ProductSummary[],
  clock: Clock,
): Promise<LookupFinding[]> => {
  const medication = resolveMedication(stored, products);
  if (!stored.source || stored.status === 'ended') {
    await writeMedicationDetails(transaction, medication, stored.createdAt);
    return [];
  }

  const findings: LookupFinding[] = [];
  const input = toMedicationInput(medication);
  const isNewlyWeekly = needsWeeklyWarning(input) && !needsWeeklyWarning(toMedicationInput(stored));
  const isStrengthChanged = haveOtherStrengths(stored.name, medication.name);
  const regimen = isNewlyWeekly ? removeSchedule(input.regimen) : input.regimen;
  await saveMedication(transaction, {...input, regimen}, clock, {isStrengthChanged});
  if (isNewlyWeekly) {
    findings.push({kind: 'weekly', medication});
  }
  if (isStrengthChanged) {
    findings.push({kind: 'strength', medication, formerName: stored.name});
  }
  const scope = {profileId: stored.profileId};
  const unrelated = (await listSourcedMedications(transaction, scope, readZonedTime(clock))).filter(
    other => other.status !== 'ended' && !compareMedicines(stored, other),
  );
  const [match] = listMedicineMatches(medication, unrelated);
  if (match) {
    const {medication: other, sharedSubstances: substances} = match;
    findings.push({kind: 'overlap', medication, otherName: other.name, substances});
  }
  return findings;
};

/**
 * Completes the pending medications from the catalogue. A plan row that turns out to be a weekly
 * medicine loses a more frequent schedule. A failed request leaves its medications pending.
 */
export const resolvePendingLookups = async (services: Services): Promise<LookupFinding[]> => {
  const {database, clock} = services;
  const pzns = (await listPendingLookups(database)).map(({pzn}) => pzn);
  const {products, failedPzns} = await fetchProductsByPzn(services, pzns);
  const answeredPzns = pzns.filter(pzn => !failedPzns.includes(pzn));
  if (answeredPzns.length === 0) {
    return [];
  }
  return database.runTransaction(async transaction => {
    const findings: LookupFinding[] = [];
    // Read again, because the medications may have changed during the requests.
    const lookups = await listPendingLookups(transaction);
    for (const {medicationId} of lookups.filter(({pzn}) => answeredPzns.includes(pzn))) {
      const [stored] = await listSourcedMedications(
        transaction,
        {medicationId},
        readZonedTime(clock),
      );
      findings.push(...(await saveResolution(transaction, stored, products, clock)));
    }
    return findings;
  });
};
