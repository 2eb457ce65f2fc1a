import {classifyDosageForm, type FormCategory} from '@apobell/contract/dosageForms';

import type {DoseUnit, Medication} from '../medications/medication';

/** The standard units, and the free text of plans and users for the same. */
const PIECE_UNIT = /^(tabl|tbl|filmtabl|capsule|kaps|drag|stück|stk)/i;

/** These tablets and capsules are not swallowed, or decompose outside their packaging. */
const UNSUITABLE_NAME = /brause|efferves|schmelz|orodispers|inhal|vaginal/i;

const SWALLOWED_FORMS: FormCategory[] = ['tablet', 'capsule'];

export const isPieceUnit = (unit: DoseUnit): boolean => PIECE_UNIT.test(unit);

/** Only swallowed tablets and capsules go into a box. Without a form, unit and name decide. */
export const belongsInBox = (
  {name, formCategory}: Pick<Medication, 'name' | 'formCategory'>,
  unit: DoseUnit,
): boolean => {
  if (UNSUITABLE_NAME.test(name)) {
    return false;
  }
  if (formCategory !== null && formCategory !== 'other') {
    return SWALLOWED_FORMS.includes(formCategory);
  }
  // A dose in milligrams is usually a tablet's, unless the name states another form.
  return unit === 'mg'
    ? [...SWALLOWED_FORMS, 'other'].includes(classifyDosageForm(name).formCategory)
    : isPieceUnit(unit);
};
