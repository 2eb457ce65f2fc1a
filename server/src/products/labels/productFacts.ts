import {classifyDosageForm, type DosageForm} from '@apobell/contract/dosageForms';
import {getBaseSubstance, getLabelSubstance} from '@apobell/contract/substances';

import {memoiseByText} from '../../memoise';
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
  /^cef|cillin|(thro|clinda)mycin|floxacin|conazol|linezolid|rifampicin|ganciclovir|oseltamivir|mycophenolat|sildenafil|rivaroxaban|risdiplam|^omeprazol|fidaxomicin|tinib/i;
/** These powders and granules are also sold in a tub with a measuring spoon. */
const BULK_POWDER_SUBSTANCE =
  /flohsamen|sennes|erde$|kohle$|^poly\(styrol|hydrogen-citrat|betain|^pankreas|phenylbutanoat|tenofovir/i;
/** The register calls syrups, eye drops and disinfectants alike `Lösung`. Only these state the route. */
const ORAL_LIQUID = /einnehmen|saft|sirup|trink|oral|\bf(ür)? susp|\bsusp\b.*\/(5 ?)?ml/i;

// A catalogue has few distinct forms, substances and strengths.
const classifyForm = memoiseByText(classifyDosageForm);
const findLabelSubstance = memoiseByText(getLabelSubstance);
const findBaseSubstance = memoiseByText(getBaseSubstance);
const readStrengths = memoiseByText(parseStrengths);

/** The trade name can supply the route that the form omits. Without a route, the unit is unknown. */
const classifyLiquid = (form: string, tradeName: string): DosageForm => {
  if (ORAL_LIQUID.test(`${form} ${tradeName}`)) {
    return {formCategory: 'liquid', doseUnit: 'ml'};
  }
  const {formCategory, doseUnit} = classifyDosageForm(tradeName);
  return formCategory === 'liquid' || formCategory === 'other'
    ? {formCategory: 'liquid', doseUnit: doseUnit === 'spray' ? 'spray' : 'unit'}
    : {formCategory, doseUnit};
};

const getDosageForm = (
  {form, activeIngredients}: ProductSource,
  tradeName: string | null,
  isInsulin: boolean,
): DosageForm => {
  const dosageForm = form ? classifyForm(form) : classifyDosageForm(tradeName ?? '');
  if (dosageForm.formCategory === 'liquid') {
    return classifyLiquid(form ?? '', tradeName ?? '');
  }
  if (dosageForm.formCategory === 'injection' && isInsulin) {
    return {formCategory: 'injection', doseUnit: 'iu'};
  }
  if (dosageForm.formCategory !== 'powder' || /beutel|\bbtl\b/i.test(`${form} ${tradeName}`)) {
    return dosageForm;
  }
  if (activeIngredients.some(substance => DRY_SYRUP_SUBSTANCE.test(substance))) {
    return {formCategory: 'liquid', doseUnit: 'ml'};
  }
  const isBulkPowder =
    /\b(dose|ds)\b/i.test(tradeName ?? '') ||
    activeIngredients.some(substance => BULK_POWDER_SUBSTANCE.test(substance));
  return isBulkPowder ? {formCategory: 'powder', doseUnit: 'unit'} : dosageForm;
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
