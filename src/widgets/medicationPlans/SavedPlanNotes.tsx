import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSavedPlan} from '../../features/medicationPlans/useSavedPlan';
import {formatDate} from '../../shared/datetime/dateFormat';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {PatientNotesRow} from './PatientNotesRow';

type SavedPlanNotesProps = {profileId: string};

/** The notes of the profile's latest plan that belong to no medication. */
export const SavedPlanNotes = ({profileId}: SavedPlanNotesProps): ReactElement | null => {
  const {t, i18n} = useTranslation('medicationPlans');
  const {data: plan} = useSavedPlan(profileId);
  if (!plan || plan.notes.length + plan.patientNotes.length === 0) {
    return null;
  }
  const date = plan.issuedAt && formatDate(plan.issuedAt.slice(0, 10), 'medium', i18n.language);
  return (
    <>
      <SectionHeading title={date ? t('datedPlan', {date}) : t('undatedPlan')} />
      <RowGroup>
        {plan.patientNotes.length > 0 && <PatientNotesRow notes={plan.patientNotes} />}
        {plan.notes.map(({sectionTitle, text}, index) => (
          <RowLayout key={index} caption={sectionTitle ?? t('note')} title={text} />
        ))}
      </RowGroup>
    </>
  );
};
