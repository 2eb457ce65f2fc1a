import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PAIN_RANGE} from '../../../features/diaries/definitions/diaryField';
import {CONTROL_HEIGHT, RADIUS} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {REGULAR_WIDTH, useScaledWidth} from '../../../shared/theme/useScaledWidth';
import {AppText} from '../../../shared/ui/AppText';
import {Touchable} from '../../../shared/ui/buttons/Touchable';
import {ChoiceGroup} from './ChoiceGroup';
import type {FieldControlProps} from './fieldProps';

const LEVELS = Array.from({length: PAIN_RANGE.max + 1}, (_, level) => String(level));

export const PainScaleField = ({control, name, label, hint}: FieldControlProps): ReactElement => {
  const {t} = useTranslation('diaries');
  const {colors} = useTheme();
  const isNarrow = useScaledWidth() < REGULAR_WIDTH;
  const {field, fieldState} = useController({control, name});

  return (
    <ChoiceGroup label={label} role="radiogroup" hint={hint} error={fieldState.error?.message}>
      {LEVELS.map(level => {
        const isChecked = level === field.value;
        return (
          <Touchable
            key={level}
            role="radio"
            aria-label={`${label} ${t('values.outOfTen', {value: level})}`}
            aria-checked={isChecked}
            onPress={() => field.onChange(level)}
            style={[
              styles.level,
              isNarrow && styles.wideLevel,
              {backgroundColor: isChecked ? colors.accent : colors.surfaceMuted},
              isChecked && styles.checkedLevel,
            ]}>
            <AppText
              variant={isChecked ? 'figure' : 'rowTitle'}
              color={isChecked ? 'textOnFill' : 'textPrimary'}>
              {level}
            </AppText>
          </Touchable>
        );
      })}
    </ChoiceGroup>
  );
};

const styles = StyleSheet.create({
  level: {
    flexBasis: '14.5%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.cell,
  },
  wideLevel: {flexBasis: '22.5%'},
  checkedLevel: {borderRadius: RADIUS.control},
});
