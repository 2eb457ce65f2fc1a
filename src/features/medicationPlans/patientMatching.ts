import {foldText} from '@apobell/contract/textFolding';

import type {Profile} from '../profiles/profileRepository';
import type {PlanPatient} from './medicationPlan';

/** Latin-1 lacks many letters, so a plan spells Yılmaz as Yilmaz and may spell Jürgen as Juergen. */
const listNameWords = (name: string): string[] =>
  foldText(name)
    .replaceAll('ı', 'i')
    .replaceAll('ł', 'l')
    .split(/[\s.,-]+/)
    .filter(Boolean);

/** A family shares its surname, so the profile must have one of the given names. */
export const hasPatientName = (profile: Profile, patient: PlanPatient): boolean => {
  const words = listNameWords(profile.name);
  return (
    words.every(word => listNameWords(patient.fullName).includes(word)) &&
    words.some(word => listNameWords(patient.givenName).includes(word))
  );
};

export const hasOtherBirthDate = ({birthDate}: Profile, patient: PlanPatient): boolean =>
  birthDate !== null && !birthDate.startsWith(patient.birthDate ?? '');

export const findPatientProfile = (
  profiles: Profile[],
  patient: PlanPatient,
): Profile | undefined =>
  profiles.find(
    profile => hasPatientName(profile, patient) && !hasOtherBirthDate(profile, patient),
  ) ?? profiles.find(({birthDate}) => birthDate === patient.birthDate);
