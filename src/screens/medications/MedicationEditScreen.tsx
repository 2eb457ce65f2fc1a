import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useEditedMedication} from '../../features/medications/medicationHooks';
import type {RootScreenProps} from '../../features/navigation/routes';
import {QueryContent} from '../../shared/ui/feedback/QueryContent';
import {Screen} from '../../shared/ui/layout/Screen';
import {MedicationEditor} from '../../widgets/medications/form/MedicationEditor';

export const MedicationEditScreen = ({
  navigation,
  route,
}: RootScreenProps<'MedicationEdit'>): ReactElement => {
  const {t} = useTranslation('medications');
  const {medicationId} = route.params;
  const query = useEditedMedication(medicationId);

  if (medicationId !== undefined && query.data === undefined) {
    return (
      <Screen title={t('form.editTitle')}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }
  return (
    <MedicationEditor
      key={medicationId}
      initialMedication={query.data ?? null}
      params={route.params}
      onSearch={() => navigation.navigate('ProductPicker')}
      onEditRegimen={params => navigation.navigate('RegimenEdit', params)}
      onScan={() => navigation.navigate('Scanner', {purpose: 'medication'})}
    />
  );
};
