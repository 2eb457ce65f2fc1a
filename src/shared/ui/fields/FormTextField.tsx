import type {ReactElement} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to a form whose schema produces translated messages. */
export const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement => {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};
