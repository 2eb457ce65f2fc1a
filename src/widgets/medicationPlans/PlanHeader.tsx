import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MedicationPlan} from '../../features/medicationPlans/medicationPlan';
import {formatDate} from '../../shared/datetime/dateFormat';
import {joinTexts} from '../../shared/text/joinTexts';
import {Avatar} from '../../shared/ui/Avatar';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {PatientNotesRow} from './PatientNotesRow';

type PlanHeaderProps = {plan: MedicationPlan};

export const PlanHeader = ({plan}: PlanHeaderProps): ReactElement => {
  const {t, i18n} = useTranslation('medicationPlans');
  const {patient, patientNotes, issuer, issuedAt} = plan;
  const date = issuedAt && formatDate(issuedAt.slice(0, 10), 'medium', i18n.language);
  // As printed, since the day or the month can be missing.
  const birthDate = patient.birthDate?.split('-').reverse().join('.');
  const details = [
    birthDate && t('review.birthDate', {date: birthDate}),
    date && t('datedPlan', {date}),
    issuer,
  ];
  return (
    <RowGroup>
      <RowLayout
        leading={<Avatar icon={ClipboardList} hue="indigo" shape="circle" size={36} />}
        title={patient.fullName || t('undatedPlan')}
        subtitle={joinTexts(details, '\n')}
      />
      {patientNotes.length > 0 && <PatientNotesRow notes={patientNotes} />}
    </RowGroup>
  );
};
