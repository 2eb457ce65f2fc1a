import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PatientNote} from '../../features/medicationPlans/medicationPlan';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

type PatientNotesRowProps = {notes: PatientNote[]};

export const PatientNotesRow = ({notes}: PatientNotesRowProps): ReactElement => {
  const {t} = useTranslation('medicationPlans');
  const lines = notes.map(({kind, value}) => t(`patientNotes.${kind}`, {value}));
  return <RowLayout caption={t('patientNotes.title')} title={lines.join('\n')} />;
};
