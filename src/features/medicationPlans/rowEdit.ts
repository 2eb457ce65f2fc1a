import type {LocalDate} from '../../shared/datetime/localDate';
import type {MedicationInput} from '../medications/medication';
import {createRegimen, isSameRegimen, type Regimen} from '../medications/regimen/regimen';

type EditableFields = Pick<MedicationInput, 'name' | 'regimen' | 'hasIntakeReminders'>;

/** What the user changed in one row. The rest still follows the catalogue and the clock times. */
export type RowEdit = Partial<EditableFields> & {
  /** The medication that the form first showed, whose dates `regimen` may have inherited. */
  origin?: Pick<MedicationInput, 'id' | 'regimen'>;
  /** The user confirmed the warning about more than one day in seven. */
  isWeeklyException?: boolean;
};

export const mergeRowEdit = (
  earlierEdit: RowEdit | undefined,
  shown: MedicationInput,
  {name, regimen, hasIntakeReminders}: EditableFields,
): RowEdit => ({
  ...earlierEdit,
  ...(name !== shown.name && {name}),
  ...(!isSameRegimen(regimen, shown.regimen) && {
    regimen,
    origin:
      earlierEdit?.origin?.id === shown.id
        ? earlierEdit.origin
        : {id: shown.id, regimen: shown.regimen},
  }),
  ...(hasIntakeReminders !== shown.hasIntakeReminders && {hasIntakeReminders}),
});

/** Once the row belongs to another medication or person, only the dates that the user set remain. */
export const findEditedRegimen = (
  {regimen, origin}: RowEdit,
  base: MedicationInput,
  today: LocalDate,
): Regimen | undefined => {
  if (!regimen || !origin || origin.id === base.id) {
    return regimen;
  }
  const {doseUnit, phases, startDate, startTime, endDate} = regimen;
  const hasOwnStart = startDate !== origin.regimen.startDate || startDate === today;
  const hasOwnEnd = endDate !== null && endDate !== origin.regimen.endDate && endDate >= today;
  return {
    ...createRegimen(doseUnit, today, phases),
    ...(hasOwnStart && {startDate, startTime}),
    ...(hasOwnEnd && {endDate}),
    timeZone: base.regimen.timeZone,
  };
};
