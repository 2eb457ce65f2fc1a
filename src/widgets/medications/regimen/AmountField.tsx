import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  formatAmountInput,
  parseAmountInput,
  STOCK_LIMITS,
} from '../../../features/medications/amountInput';
import {TextField, type TextFieldProps} from '../../../shared/ui/fields/TextField';

type AmountFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> & {
  value: number | null;
  /** Receives NaN for text that is no number. */
  onChange: (value: number) => void;
  /** Makes the value optional. */
  onClear?: () => void;
};

/** A field for a number. It keeps the typed text for as long as that text stands for `value`. */
export const AmountField = ({
  value,
  onChange,
  onClear,
  ...fieldProps
}: AmountFieldProps): ReactElement => {
  const {i18n} = useTranslation();
  const [typedText, setTypedText] = useState('');
  const parseText = (text: string): number | null =>
    onClear && text.trim() === '' ? null : (parseAmountInput(text, STOCK_LIMITS) ?? NaN);
  const valueText = formatAmountInput(Number.isNaN(value) ? null : value, i18n.language);

  const handleText = (text: string): void => {
    setTypedText(text);
    const typedValue = parseText(text);
    return typedValue === null ? onClear?.() : onChange(typedValue);
  };

  return (
    <TextField
      // The decimal keypad has no slash for `1/2`. Android shows its full keyboard for this type.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      selectTextOnFocus
      value={Object.is(parseText(typedText), value) ? typedText : valueText}
      onChangeText={handleText}
      {...fieldProps}
    />
  );
};
