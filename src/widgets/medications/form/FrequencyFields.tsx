import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {MedicationControl} from '../../../features/medications/form/useMedicationForm';
import type {Frequency} from '../../../features/medications/medication';
import {SPACING} from '../../../shared/theme/metrics';
import {AppText} from '../../../shared/ui/AppText';
import {ChoiceChip} from '../../../shared/ui/buttons/ChoiceChip';
import {FieldRow} from '../../../shared/ui/fields/FieldRow';
import {FormTextField} from '../../../shared/ui/fields/FormTextField';
import {Card} from '../../../shared/ui/layout/Card';
import {SectionHeading} from '../../../shared/ui/layout/SectionHeading';
import {ChoiceError} from './ChoiceError';
import {WeekdayField} from './WeekdayField';

const FREQUENCY_KINDS: Frequency['kind'][] = ['daily', 'weekdays', 'interval', 'cycle', 'asNeeded'];

type FrequencyFieldsProps = {control: MedicationControl};

export const FrequencyFields = ({control}: FrequencyFieldsProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {field, fieldState} = useController({control, name: 'frequencyKind'});
  const dayCountFields =
    field.value === 'cycle' ? (['intakeDays', 'breakDays'] as const) : (['intervalDays'] as const);
  return (
    <>
      <SectionHeading title={t('fields.frequencyKind')} />
      <Card>
        <View role="radiogroup">
          <FieldRow minFieldWidth={160}>
            {FREQUENCY_KINDS.map(kind => (
              <ChoiceChip
                key={kind}
                role="radio"
                title={t(`form.frequencies.${kind}`)}
                isChecked={field.value === kind}
                style={styles.chip}
                onPress={() => field.onChange(kind)}
              />
            ))}
          </FieldRow>
        </View>
        <ChoiceError message={fieldState.error?.message} />
        {field.value === 'weekdays' && <WeekdayField control={control} />}
        {(field.value === 'interval' || field.value === 'cycle') && (
          <View>
            <FieldRow>
              {dayCountFields.map(name => (
                <FormTextField
                  key={name}
                  control={control}
                  name={name}
                  label={t(`fields.${name}`)}
                  unit={t('form.days')}
                  keyboardType="number-pad"
                />
              ))}
            </FieldRow>
            <AppText variant="caption" color="textSecondary" style={styles.hint}>
              {t('form.countsFromStart')}
            </AppText>
          </View>
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  chip: {paddingHorizontal: SPACING.chip},
  hint: {paddingHorizontal: SPACING.card},
});
