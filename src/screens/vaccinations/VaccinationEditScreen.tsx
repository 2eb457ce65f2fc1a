import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../features/navigation/routes';
import {useActiveProfile} from '../../features/profiles/useProfiles';
import {useVaccinationRecords} from '../../features/vaccinations/useVaccinationRecords';
import {useVaccineCatalogue} from '../../features/vaccinations/useVaccineCatalogue';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {createRecordId} from '../../shared/identifiers/recordId';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Screen} from '../../shared/ui/layout/Screen';
import {VaccinationForm} from '../../widgets/vaccinations/VaccinationForm';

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
