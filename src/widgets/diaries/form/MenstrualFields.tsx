import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {FLOW_LEVELS, MENSTRUAL_SYMPTOMS} from '../../../features/diaries/diaryEntry';
import type {DiaryFormControl} from '../../../features/diaries/useDiaryEntryForm';
import {SPACING} from '../../../shared/theme/metrics';
import {ChoiceChip} from '../../../shared/ui/buttons/ChoiceChip';
import {ChoiceGroup} from './ChoiceGroup';
import {IntensityField} from './IntensityField';

type MenstrualFieldsProps = {control: DiaryFormControl};

export const MenstrualFields = ({control}: MenstrualFieldsProps): ReactElement => {
  const {t} = useTranslation('diaries');
  const flow = useController({control, name: 'flow'});
  const symptoms = useController({control, name: 'symptoms'}).field;
  const toggleSymptom = (symptom: string): void =>
    symptoms.onChange(
      symptoms.value.includes(symptom)
        ? symptoms.value.filter(other => other !== symptom)
        : [...symptoms.value, symptom],
    );

  return (
    <>
      <ChoiceGroup label={t('form.flow')} role="radiogroup" error={flow.fieldState.error?.message}>
        {FLOW_LEVELS.map((level, index) => (
          <ChoiceChip
            key={level}
            role="radio"
            title={t(`flowLevels.${level}`)}
            isChecked={flow.field.value === String(index)}
            style={styles.flow}
            onPress={() => flow.field.onChange(String(index))}
          />
        ))}
      </ChoiceGroup>
      <IntensityField control={control} name="pain" />
      <ChoiceGroup label={t('form.symptoms')} role="group">
        {MENSTRUAL_SYMPTOMS.map(symptom => (
          <ChoiceChip
            key={symptom}
            role="checkbox"
            title={t(`symptoms.${symptom}`)}
            isChecked={symptoms.value.includes(symptom)}
            onPress={() => toggleSymptom(symptom)}
          />
        ))}
      </ChoiceGroup>
    </>
  );
};

const styles = StyleSheet.create({
  flow: {flexGrow: 1, paddingHorizontal: SPACING.tight},
});
