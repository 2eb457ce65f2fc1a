import type {ReactElement} from 'react';

import type {InlineDateTimePickerProps} from '../../../src/shared/dependencies/views';
import {COLORS} from '../../../src/shared/theme/colors';

export const PreviewDateTimePicker = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  label,
  colorScheme,
  onChange,
}: InlineDateTimePickerProps): ReactElement => (
  <input
    type={mode}
    aria-label={label}
    defaultValue={value}
    min={minimumDate}
    max={maximumDate}
    onChange={({target}) => target.value && onChange(target.value)}
    style={{
      colorScheme,
      padding: 20,
      border: 'none',
      borderRadius: 24,
      font: '24px Inter-Medium',
      textAlign: 'center',
      color: COLORS[colorScheme].textPrimary,
      background: COLORS[colorScheme].surfaceMuted,
    }}
  />
);
