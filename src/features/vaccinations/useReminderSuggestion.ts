import {useRemoteQuery} from '../core/api/useRemoteQuery';
import {hasNextDose} from './reminderCompletion';
import type {Vaccination} from './vaccination';
import {type ReminderSuggestion, suggestReminder} from './vaccinationCalendar';
import type {VaccinationFormContext} from './vaccinationForm';
import {RECOMMENDATIONS_REQUEST, VACCINES_REQUEST} from './vaccinesApi';

/** Returns null until the catalogue is loaded or cached; the form works without a suggestion. */
export const useReminderSuggestion = (
  vaccination: Vaccination,
  {profile, records}: VaccinationFormContext,
): ReminderSuggestion | null => {
  const vaccines = useRemoteQuery(VACCINES_REQUEST).data;
  const recommendations = useRemoteQuery(RECOMMENDATIONS_REQUEST).data;
  if (!vaccines || !recommendations) {
    return null;
  }
  const suggestion = suggestReminder(vaccination, profile.birthDate, {vaccines, recommendations});
  return suggestion && !hasNextDose(vaccination, suggestion.diseaseCodes, records.vaccinations)
    ? suggestion
    : null;
};
