import {groupItems} from '@apobell/contract/groupItems';

/** The share of its replaced duties that a complete roster may cancel in a district, and in all. */
const MAX_DISTRICT_LOSS = {share: 1 / 2, count: 1};
const MAX_TOTAL_LOSS = {share: 1 / 50, count: 2};
const NO_LOSS = {share: 0, count: 0};
/** An update lists at least this share of the pharmacies whose duties it replaces. */
const MIN_RELISTED_SHARE = 1 / 10;

export type LocatedDuty = {pharmacyId: string; district: string | null};

type Replacement = {replaced: LocatedDuty[]; supplied: LocatedDuty[]};

const listPharmacyIds = (duties: LocatedDuty[]): string[] => [
  ...new Set(duties.map(duty => duty.pharmacyId)),
];

const listOmittedIds = ({replaced, supplied}: Replacement): string[] => {
  const suppliedIds = new Set(listPharmacyIds(supplied));
  return listPharmacyIds(replaced).filter(id => !suppliedIds.has(id));
};

const exceedsLoss = ({replaced, supplied}: Replacement, {share, count}: typeof NO_LOSS): boolean =>
  replaced.length - supplied.length > Math.max(share * replaced.length, count);

/** True for another part of the same days, such as the second page of an export. */
const listsOtherPharmacies = (replacement: Replacement): boolean => {
  const storedCount = listPharmacyIds(replacement.replaced).length;
  const relistedCount = storedCount - listOmittedIds(replacement).length;
  return storedCount > MAX_TOTAL_LOSS.count && relistedCount < MIN_RELISTED_SHARE * storedCount;
};

const describeLoss = (scope: string, replacement: Replacement): string =>
  `${scope}: ${replacement.replaced.length} would be deleted and ${replacement.supplied.length} ` +
  `supplied; the file lacks ${listOmittedIds(replacement).length} of their pharmacies`;

/** Describes the losses that the deletion guard's counts per state and day do not reveal. */
export const findReplacementLosses = (replacement: Replacement, isExcerpt: boolean): string[] => {
  const suppliedByDistrict = groupItems(replacement.supplied, duty => duty.district);
  const districtLosses = [...groupItems(replacement.replaced, duty => duty.district)]
    .map(([name, replaced]) => ({name, replaced, supplied: suppliedByDistrict.get(name) ?? []}))
    .filter(district => exceedsLoss(district, isExcerpt ? NO_LOSS : MAX_DISTRICT_LOSS))
    .map(district => describeLoss(`duties in ${district.name}`, district));
  return exceedsLoss(replacement, MAX_TOTAL_LOSS) || listsOtherPharmacies(replacement)
    ? [describeLoss('duties of the covered days', replacement), ...districtLosses]
    : districtLosses;
};
