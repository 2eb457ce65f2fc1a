import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDate} from '../../datetime/dateFormat';
import {formatDateInput, parsePastDateInput} from '../../datetime/dateInput';
import {useCurrentTime} from '../../datetime/useCurrentTime';
import {DateTimeField} from './DateTimeField';
import type {FieldProps} from './FieldFrame';
import {FieldInput} from './FieldInput';

const MAX_TEXT_LENGTH = 20;

type PastDateFieldProps = FieldProps & {text: string; onChangeText: (text: string) => void};

/**
 * A date that can be typed as well as picked, since a picker is slow for dates decades ago.
 * The date as it was understood replaces `hint`.
 */
export const PastDateField = ({
  text,
  onChangeText,
  ...fieldProps
}: PastDateFieldProps): ReactElement => {
  const {i18n} = useTranslation();
  const {today} = useCurrentTime();
  const date = parsePastDateInput(text, today);
  const hint = date ? formatDate(date, 'long', i18n.language) : fieldProps.hint;
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      hint={hint}
      value={date}
      maximumDate={today}
      textInput={
        <FieldInput
          aria-label={fieldProps.label}
          accessibilityHint={fieldProps.error ?? hint}
          keyboardType="decimal-pad"
          maxLength={MAX_TEXT_LENGTH}
          selectTextOnFocus
          value={text}
          onChangeText={onChangeText}
        />
      }
      onChange={pickedDate => onChangeText(formatDateInput(pickedDate))}
    />
  );
};
