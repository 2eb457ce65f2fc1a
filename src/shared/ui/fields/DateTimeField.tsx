import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDate} from '../../datetime/dateFormat';
import {getCurrentLocalDateTime} from '../../datetime/zonedTime';
import {useDependencies} from '../../dependencies/DependenciesContext';
import {useTheme} from '../../theme/ThemeContext';
import {Button} from '../buttons/Button';
import {IconButton} from '../buttons/IconButton';
import {Sheet} from '../overlays/Sheet';
import {ClearButton} from './ClearButton';
import {FieldButton} from './FieldButton';
import {FieldFrame, type FieldProps} from './FieldFrame';

const MODE_ICONS = {date: Calendar, time: Clock};

type DateTimeFieldProps = FieldProps & {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  placeholder?: string;
  minimumDate?: string;
  maximumDate?: string;
  /** Shows the value instead of the button, which shrinks to its icon. */
  textInput?: ReactNode;
  onChange: (value: string) => void;
  /** Makes the value optional. */
  onClear?: () => void;
};

export const DateTimeField = ({
  mode,
  value,
  placeholder,
  minimumDate,
  maximumDate,
  textInput,
  onChange,
  onClear,
  ...fieldProps
}: DateTimeFieldProps): ReactElement => {
  const {t, i18n} = useTranslation('common');
  const {clock, dateTimePicker} = useDependencies();
  const {colorScheme} = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftValue, setDraftValue] = useState('');
  const {label} = fieldProps;
  const options = {mode, minimumDate, maximumDate};
  const isClearable = onClear !== undefined && value !== null;
  const text = value && mode === 'date' ? formatDate(value, 'medium', i18n.language) : value;

  const openPicker = async (): Promise<void> => {
    const preferredValue = value ?? getCurrentLocalDateTime(clock)[mode];
    const initialValue = minimumDate && minimumDate > preferredValue ? minimumDate : preferredValue;
    if (dateTimePicker.presentation === 'inline') {
      setDraftValue(initialValue);
      setIsSheetOpen(true);
      return;
    }
    const pickedValue = await dateTimePicker.openDialog({...options, value: initialValue});
    if (pickedValue !== null) {
      onChange(pickedValue);
    }
  };

  const confirmDraft = (): void => {
    setIsSheetOpen(false);
    onChange(draftValue);
  };

  return (
    <FieldFrame {...fieldProps}>
      {textInput}
      {textInput ? (
        <IconButton
          icon={MODE_ICONS[mode]}
          label={`${label}, ${text ?? t('choose')}`}
          onPress={openPicker}
        />
      ) : (
        <FieldButton
          label={label}
          text={text}
          placeholder={placeholder}
          icon={isClearable ? undefined : MODE_ICONS[mode]}
          onPress={openPicker}
        />
      )}
      {isClearable && <ClearButton fieldLabel={label} onPress={onClear} />}
      {dateTimePicker.presentation === 'inline' && (
        <Sheet
          title={label}
          isOpen={isSheetOpen}
          isDraggable={false}
          onClose={() => setIsSheetOpen(false)}>
          <dateTimePicker.View
            {...options}
            value={draftValue}
            label={t(`pickerLabel.${mode}`)}
            language={i18n.language}
            colorScheme={colorScheme}
            onChange={setDraftValue}
          />
          <Button title={t('done')} onPress={confirmDraft} />
        </Sheet>
      )}
    </FieldFrame>
  );
};
