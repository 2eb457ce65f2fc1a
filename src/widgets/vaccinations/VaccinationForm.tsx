import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useVaccinationForm} from '../../features/vaccinations/useVaccinationForm';
import {
  isPossibleBooster,
  toVaccinationDraft,
  type VaccinationFormContext,
} from '../../features/vaccinations/vaccinationForm';
import type {VaccinationEditParams} from '../../features/vaccinations/vaccinationRouteParams';
import {SPACING} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {OwnerRow} from '../profiles/OwnerRow';
import {DoseFields} from './DoseFields';
import {ReminderFields} from './ReminderFields';
import {type VaccineActions, VaccineFields} from './VaccineFields';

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
  const {
    form,
    isBusy,
    unconfirmedPick,
    pickVaccine,
    saveAndClose,
    saveAndAddAnother,
    confirmDeletion,
  } = useVaccinationForm(params, context);
  const {control} = form;
  const draft = toVaccinationDraft(form.watch(), context);
  const isNew = params.vaccinationId === undefined;
  const footer = (
    <WrapRow>
      {isNew && (
        <Button
          variant="tinted"
          title={t('edit.saveAndAddAnother')}
          isDisabled={isBusy}
          style={styles.footerButton}
          onPress={saveAndAddAnother}
        />
      )}
      <Button
        title={t('common:save')}
        isBusy={isBusy}
        style={styles.footerButton}
        onPress={saveAndClose}
      />
    </WrapRow>
  );

  return (
    <ScrollScreen title={title} footer={footer}>
      <OwnerRow profileId={context.profile.id} />
      {unconfirmedPick && (
        <Gutter>
          <Banner
            tone="warning"
            message={t('edit.unknownProduct', {name: unconfirmedPick.vaccineName})}
            action={{
              title: t('edit.useUnknownProduct'),
              onPress: () => pickVaccine(unconfirmedPick),
            }}
          />
        </Gutter>
      )}
      <VaccineFields
        form={form}
        profileId={context.profile.id}
        onPick={pickVaccine}
        {...vaccineActions}
      />
      <DoseFields
        form={form}
        vaccination={draft.vaccination}
        canBeBooster={isPossibleBooster(draft.vaccination, context)}
      />
      <ReminderFields form={form} draft={draft} context={context} />
      <Card style={styles.card}>
        <FormTextField control={control} name="vaccinationLocation" label={t('edit.location')} />
        <FormTextField control={control} name="notes" label={t('edit.notes')} multiline />
      </Card>
      {!isNew && (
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
  footerButton: {flexGrow: 1, paddingHorizontal: SPACING.gutter},
});
