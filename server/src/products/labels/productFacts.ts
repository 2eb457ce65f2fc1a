import {classifyDosageForm, type DosageForm} from '@apobell/contract/dosageForms';
import {getBaseSubstance, getLabelSubstance} from '@apobell/contract/substances';

import {memoiseByText} from '../../imports/memoise';
import {formatReadableName} from './readableName';
import {findStrengthExpressions, normaliseUnits, parseStrengths, type Strength} from './strengths';

/** A row of `product_sources`. */
export type ProductSource = {
  id: string;
  sourceName: string | null;
  publisherStrength: string | null;
  /** In the order of `activeIngredients`. */
  registerStrength: string | null;
  form: string | null;
  activeIngredients: string[];
};

export type ProductFacts = Omit<ProductSource, 'sourceName' | 'registerStrength'> &
  DosageForm & {
    tradeName: string | null;
    /** Everything in `tradeName` that looks like a strength. */
    nameExpressions: Strength[][];
    labelSubstances: string[];
    baseSubstances: string[];
    publisherStrengths: Strength[] | null;
    registerStrengths: Strength[] | null;
    /** The register's amounts are those of one tablet, capsule or suppository. */
    isPiece: boolean;
    isInsulin: boolean;
  };

/** The register has one form for the powder in a sachet and the powder for a bottle of syrup. */
const DRY_SYRUP_SUBSTANCE =
  /^cef|cillin|(thro|clinda)mycin|floxacin|conazol|linezolid|rifampicin|ganciclovir|oseltamivir|mycophenolat|sildenafil|rivaroxaban|risdiplam|^omeprazol/i;

// A catalogue has few distinct forms, substances and strengths.
const classifyForm = memoiseByText(classifyDosageForm);
const findLabelSubstance = memoiseByText(getLabelSubstance);
const findBaseSubstance = memoiseByText(getBaseSubstance);
const readStrengths = memoiseByText(parseStrengths);

const getDosageForm = (
  {form, activeIngredients}: ProductSource,
  tradeName: string | null,
  isInsulin: boolean,
): DosageForm => {
  const dosageForm = form ? classifyForm(form) : classifyDosageForm(tradeName ?? '');
  if (dosageForm.formCategory === 'injection' && isInsulin) {
    return {formCategory: 'injection', doseUnit: 'iu'};
  }
  const isDrySyrup =
    dosageForm.formCategory === 'powder' &&
    !/beutel/i.test(form ?? '') &&
    activeIngredients.some(substance => DRY_SYRUP_SUBSTANCE.test(substance));
  return isDrySyrup ? {formCategory: 'liquid', doseUnit: 'ml'} : dosageForm;
};

export const deriveProductFacts = (source: ProductSource): ProductFacts => {
  const {id, sourceName, publisherStrength, registerStrength, form, activeIngredients} = source;
  const tradeName = sourceName && formatReadableName(sourceName);
  const baseSubstances = activeIngredients.map(findBaseSubstance);
  // Some rows repeat the substance: `20 mg Tadalafil`.
  const registerAmounts = registerStrength?.replace(` ${baseSubstances[0]}`, '');
  const isInsulin = activeIngredients.some(substance => /insulin/i.test(substance));
  const {formCategory, doseUnit} = getDosageForm(source, tradeName, isInsulin);
  return {
    id,
    form,
    formCategory,
    doseUnit,
    activeIngredients,
    publisherStrength,
    tradeName,
    nameExpressions: tradeName ? findStrengthExpressions(normaliseUnits(tradeName)) : [],
    labelSubstances: activeIngredients.map(findLabelSubstance),
    baseSubstances,
    publisherStrengths: publisherStrength ? readStrengths(publisherStrength) : null,
    registerStrengths: registerAmounts ? readStrengths(registerAmounts) : null,
    isPiece: ['tablet', 'capsule', 'suppository'].includes(doseUnit) && formCategory !== 'inhaler',
    isInsulin,
  };
};
