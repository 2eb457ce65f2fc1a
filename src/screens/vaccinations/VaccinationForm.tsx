import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useVaccinationForm} from '../../features/vaccinations/useVaccinationForm';
import type {VaccinationFormContext} from '../../features/vaccinations/vaccinationForm';
import type {VaccinationEditParams} from '../../features/vaccinations/vaccinationRouteParams';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {OwnerRow} from '../../widgets/profiles/OwnerRow';
import {ReminderFields} from '../../widgets/vaccinations/ReminderFields';
import {type VaccineActions, VaccineFields} from '../../widgets/vaccinations/VaccineFields';

type VaccinationFormProps = VaccineActions & {
  title: string;
  params: VaccinationEditParams;
  context: VaccinationFormContext;
};

export const VaccinationForm = ({
  title,
  params,
  context,
  ...vaccineActions
}: VaccinationFormProps): ReactElement => {
  const {t} = useTranslation(['vaccinations', 'common']);
  const {form, isBusy, submitForm, confirmDeletion} = useVaccinationForm(params, context);
  const {control} = form;

  return (
    <ScrollScreen
      title={title}
      footer={<Button title={t('common:save')} isBusy={isBusy} onPress={submitForm} />}>
      <OwnerRow profileId={context.profile.id} />
      <VaccineFields form={form} {...vaccineActions} />
      <Card style={styles.card}>
        <Controller
          control={control}
          name="date"
          rules={{deps: 'reminderDate'}}
          render={({field, fieldState}) => (
            <DateTimeField
              mode="date"
              label={t('edit.date')}
              value={field.value}
              error={fieldState.error?.message}
              maximumDate={context.today}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="doseNumber"
          label={t('edit.doseNumber')}
          keyboardType="number-pad"
        />
        <FormTextField
          control={control}
          name="batch"
          label={t('edit.batch')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <ReminderFields form={form} context={context} />
      <Card style={styles.card}>
        <FormTextField control={control} name="vaccinationLocation" label={t('edit.location')} />
        <FormTextField control={control} name="notes" label={t('edit.notes')} multiline />
      </Card>
      {params.vaccinationId !== undefined && (
        <Button
          variant="dangerLink"
          icon={Trash}
          title={t('deletion.action')}
          isDisabled={isBusy}
          onPress={confirmDeletion}
        />
      )}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.tight, paddingBottom: SPACING.chip},
});
