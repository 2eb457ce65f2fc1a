import type {FormCategory} from '@apobell/contract/dosageForms';
import {isStrengthInName} from '@apobell/contract/nameAmounts';
import type {TFunction} from 'i18next';

import {joinTexts} from '../../../shared/text/joinTexts';
import type {SourcedMedication} from '../../medicationPlans/planRepository';

const NUMBER = String.raw`\d+(?:[.,]\d+| 000)*`;
const UNIT = String.raw`(?:mg|[µμu]g|mcg|mikrogramm|mmol|g|%|i\.? ?[eu]\.?|e\.?|einheiten)(?![a-zä-ü])`;
const REFERENCE_QUANTITY = String.raw` ?/ ?(?:${NUMBER} ?)?(?:ml|g|h|std\.?|stunden?|hub|dosis|sprühstoß)(?![a-z])`;

/** Matches `5 mg`, `160/4,5 µg`, `5 mg + 25 mg` and `250 mg/5 ml`, but not the 3 of `D3`. */
const STRENGTH = new RegExp(
  String.raw`\b(?:${NUMBER} ?(?:${UNIT})?(?:${REFERENCE_QUANTITY})? ?[/+] ?){0,3}${NUMBER} ?${UNIT}(?:${REFERENCE_QUANTITY})?`,
  'gi',
);

/** Ten grams or more is the content of a tube or tin. */
const PACK_WEIGHT = /^\d{2,} ?g$/i;

const CATEGORIES_BY_UNIT = new Map<string, FormCategory>([
  ['tablet', 'tablet'],
  ['capsule', 'capsule'],
  ['drop', 'drops'],
  ['patch', 'patch'],
  ['injection', 'injection'],
]);

/** A medication has no strength field: its name states the strength, or else its plan row does. */
export const formatStrength = ({
  name,
  source,
}: Pick<SourcedMedication, 'name' | 'source'>): string => {
  const nameStrength = (name.match(STRENGTH) ?? [])
    .filter(text => !PACK_WEIGHT.test(text))
    .join(' / ');
  const planStrength = joinTexts(source?.row.substances.map(({strength}) => strength) ?? [], ' / ');
  return nameStrength || (isStrengthInName(name, planStrength) ? planStrength : '');
};

const formatForm = (
  {formCategory, currentRegimen}: SourcedMedication,
  t: TFunction<'reports'>,
): string => {
  const category = formCategory ?? CATEGORIES_BY_UNIT.get(currentRegimen.doseUnit) ?? 'other';
  return category === 'other' ? '' : t(`sheet.forms.${category}`);
};

/** Returns substance, name, strength and form. An unknown value is empty. */
export const formatProductCells = (
  medication: SourcedMedication,
  t: TFunction<'reports'>,
): string[] => [
  medication.substances.join(', '),
  medication.name,
  formatStrength(medication),
  formatForm(medication, t),
];
