import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {useVaccinationForm} from '../../features/vaccinations/useVaccinationForm';
import {useVaccinationRecords} from '../../features/vaccinations/useVaccinationRecords';
import {useVaccineCatalogue} from '../../features/vaccinations/useVaccineCatalogue';
import {
  isPossibleBooster,
  toVaccinationDraft,
  type VaccinationFormContext,
} from '../../features/vaccinations/vaccinationForm';
import type {VaccinationEditParams} from '../../features/vaccinations/vaccinationRouteParams';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {createRecordId} from '../../shared/identifiers/recordId';
import {SPACING} from '../../shared/theme/metrics';
import {useScaledWidth} from '../../shared/theme/useScaledWidth';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {FormTextField} from '../../shared/ui/fields/FormTextField';
import {Card} from '../../shared/ui/layout/Card';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {Screen} from '../../shared/ui/layout/Screen';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {OwnerRow} from '../../widgets/profiles/OwnerRow';
import {DoseFields} from '../../widgets/vaccinations/DoseFields';
import {ReminderFields} from '../../widgets/vaccinations/ReminderFields';
import {type VaccineActions, VaccineFields} from '../../widgets/vaccinations/VaccineFields';

/** Below this scaled width, two pinned buttons would stack and cover a third of the form. */
const MIN_WIDE_FOOTER_WIDTH = 320;

type VaccinationFormProps = VaccineActions & {
  title: string;
  params: VaccinationEditParams;
  context: VaccinationFormContext;
};

const VaccinationForm = ({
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
  const isFooterWide = useScaledWidth() >= MIN_WIDE_FOOTER_WIDTH;
  const addAnotherButton = isNew && (
    <Button
      variant="tinted"
      title={t('edit.saveAndAddAnother')}
      isDisabled={isBusy}
      style={styles.footerButton}
      onPress={saveAndAddAnother}
    />
  );
  const footer = (
    <WrapRow>
      {isFooterWide && addAnotherButton}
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
      {!isFooterWide && addAnotherButton && <Gutter>{addAnotherButton}</Gutter>}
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

export const VaccinationEditScreen = ({
  navigation,
  route: {params},
}: RootScreenProps<'VaccinationEdit'>): ReactElement => {
  const {t} = useTranslation('vaccinations');
  const {today} = useCurrentTime();
  // A notification can switch the active profile while the form is open.
  const [profile] = useState(useActiveProfile());
  const [firstEntryId] = useState(createRecordId);
  const vaccinationId = params.vaccinationId ?? params.nextEntry?.id ?? firstEntryId;
  const catalogue = useVaccineCatalogue();
  const query = useVaccinationRecords(profile.id);
  const title = t(params.vaccinationId ? 'edit.title' : 'edit.newTitle');

  if (!query.data) {
    return (
      <Screen title={title}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <VaccinationForm
      key={vaccinationId}
      title={title}
      params={params}
      context={{vaccinationId, profile, records: query.data, catalogue, today, t}}
      onOpenList={() => navigation.navigate('VaccineList')}
      onOpenScanner={() => navigation.navigate('Scanner', {purpose: 'vaccination'})}
      onOpenInfo={infoParams => navigation.navigate('VaccineInfo', infoParams)}
    />
  );
};
