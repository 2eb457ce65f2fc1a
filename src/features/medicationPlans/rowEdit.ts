import type {MedicationInput} from '../medications/medication';
import {isSameRegimen} from '../medications/regimen/regimen';

/** What the user changed in one row. The rest still follows the catalogue and the clock times. */
export type RowEdit = Partial<Pick<MedicationInput, 'name' | 'regimen' | 'hasIntakeReminders'>>;

export const getRowEdit = (
  shown: MedicationInput,
  {name, regimen, hasIntakeReminders}: Required<RowEdit>,
): RowEdit => ({
  ...(name !== shown.name && {name}),
  ...(!isSameRegimen(regimen, shown.regimen) && {regimen}),
  ...(hasIntakeReminders !== shown.hasIntakeReminders && {hasIntakeReminders}),
});
