import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MEASUREMENT_RANGES} from '../../../features/diaries/measurementRanges';
import type {DiaryFormControl} from '../../../features/diaries/useDiaryEntryForm';
import {CONTROL_HEIGHT, RADIUS} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {REGULAR_WIDTH, useScaledWidth} from '../../../shared/theme/useScaledWidth';
import {AppText} from '../../../shared/ui/AppText';
import {Touchable} from '../../../shared/ui/buttons/Touchable';
import {ChoiceGroup} from './ChoiceGroup';

const LEVELS = Array.from({length: MEASUREMENT_RANGES.intensity.max + 1}, (_, level) =>
  String(level),
);

type IntensityFieldProps = {control: DiaryFormControl; name: 'intensity' | 'pain'};

export const IntensityField = ({control, name}: IntensityFieldProps): ReactElement => {
  const {t} = useTranslation('diaries');
  const {colors} = useTheme();
  const isNarrow = useScaledWidth() < REGULAR_WIDTH;
  const {field, fieldState} = useController({control, name});
  const label = t(`form.${name}`);

  return (
    <ChoiceGroup
      label={label}
      role="radiogroup"
      hint={t('form.scaleHint')}
      error={fieldState.error?.message}>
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
