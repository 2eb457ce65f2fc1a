import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDiseaseNames, formatVaccineName} from '../../features/vaccinations/diseases';
import type {Vaccination} from '../../features/vaccinations/vaccination';
import {formatDate} from '../../shared/datetime/dateFormat';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {VaccineAvatar} from './VaccineAvatar';

type VaccinationRowProps = {vaccination: Vaccination; onPress: () => void};

export const VaccinationRow = ({vaccination, onPress}: VaccinationRowProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const {doseNumber} = vaccination;
  const vaccineName = formatVaccineName(vaccination, t);
  const details = [
    formatDate(vaccination.date, 'medium', i18n.language),
    doseNumber && t('history.dose', {doseNumber}),
  ].filter(Boolean);
  const diseaseNames = vaccination.vaccineName && formatDiseaseNames(vaccination.diseaseCodes, t);
  return (
    <ActionRow
      leading={<VaccineAvatar name={vaccineName} size={36} />}
      title={vaccineName}
      subtitle={`${details.join(' · ')}\n${diseaseNames}`.trim()}
      label={[vaccineName, ...details, diseaseNames].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
};
