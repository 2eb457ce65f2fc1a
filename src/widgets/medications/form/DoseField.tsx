import type {ReactElement} from 'react';

import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';

type DoseFieldProps = {
  control: MedicationControl;
  name: 'doseAmount' | `intakeTimes.${number}.amount`;
  label: string;
  placeholder?: string;
};

/** The decimal keypad has no slash for `1/2`. Android shows its full keyboard for this type. */
export const DoseField = (props: DoseFieldProps): ReactElement => (
  <FormTextField keyboardType="numbers-and-punctuation" autoCorrect={false} {...props} />
);
