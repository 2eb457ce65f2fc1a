import {createHash} from 'node:crypto';

import {foldText} from '@apobell/contract/textFolding';

import {alignWithRegister} from './nameStrength';
import type {ProductFacts} from './productFacts';
import {getStrengthKey, reduceReference, type Strength} from './strengths';

const KEY_LENGTH = 16;
const MODIFIED_RELEASE = /,? retardiert|retard-?| mit veränderter wirkstofffreisetzung/;
/** A coating or a hard shell does not change how the substance is released. */
const PLAIN_FORM_DETAIL = /film(?=tabl)|überzogene |hart(?=kaps)|(?<=tablette|kapsel)n\b/g;
const ENEMA = /klys|einlauf|\brekt/i;

const getFormKey = (form: string, tradeName: string | null): string => {
  const plainForm = form.toLowerCase().replace(MODIFIED_RELEASE, '').replace(PLAIN_FORM_DETAIL, '');
  const isModifiedRelease = MODIFIED_RELEASE.test(`${form} ${tradeName}`.toLowerCase());
  return isModifiedRelease ? `${plainForm} retard` : plainForm;
};

const isComparable = (product: ProductFacts, strengths: Strength[]): boolean => {
  const {isPiece, isInsulin, formCategory, publisherStrength, registerStrengths} = product;
  if (isPiece) {
    // "Magnesium 300 mg" gives the weight of the element, and another name that of the salt.
    return (
      publisherStrength !== null || alignWithRegister(strengths, registerStrengths ?? []) !== null
    );
  }
  if (formCategory === 'injection') {
    // Syringes of one concentration hold different doses. Insulin mixtures share a substance name.
    return !isInsulin && strengths.every(({reference}) => reference && reference.value !== 1);
  }
  return strengths.every(({reference}) => reference !== null);
};

/** A syringe, a nebuliser's ampoule or an enema is used whole, so its volume is part of the dose. */
const isSingleDose = ({form, formCategory, tradeName}: ProductFacts): boolean =>
  formCategory === 'injection' || formCategory === 'inhaler' || ENEMA.test(`${form} ${tradeName}`);

/**
 * Returns a key that two products share only when their substances, strengths and forms agree, or
 * null when the data cannot prove that. Phones store keys, so a change here stops their matches.
 */
export const getCompositionKey = (product: ProductFacts, strengths: Strength[]): string | null => {
  const {form, tradeName, labelSubstances} = product;
  if (!form || strengths.length !== labelSubstances.length || !isComparable(product, strengths)) {
    return null;
  }
  const components = strengths.map((strength, index) => {
    const dose = isSingleDose(product) ? strength : reduceReference(strength);
    return `${foldText(labelSubstances[index])} ${getStrengthKey(dose)}`;
  });
  return createHash('sha256')
    .update([getFormKey(form, tradeName), ...components.sort()].join('|'))
    .digest('hex')
    .slice(0, KEY_LENGTH);
};
