import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import type {RegimenEditParams} from '../medicationRouteParams';
import {getLastDate, isSameRegimen, type Regimen, regimenSchema} from './regimen';
import {startsNewCount} from './regimenEdits';
import {getRegimenErrors, type RegimenErrors} from './regimenErrors';

export type RegimenDraft = {
  /** May be invalid: a number that is missing or mistyped is NaN. */
  regimen: Regimen;
  /** Null while `regimen` is invalid. */
  validRegimen: Regimen | null;
  /** Empty until `validateRegimen` has been called. */
  errors: RegimenErrors;
  isDirty: boolean;
  setRegimen: (regimen: Regimen) => void;
  /** Returns the valid regimen, or null after showing its errors. */
  validateRegimen: () => Regimen | null;
};

/** The state behind `RegimenFields`. */
export const useRegimenDraft = ({
  regimen: initialRegimen,
  storedStartDate,
}: RegimenEditParams): RegimenDraft => {
  const {t} = useTranslation('medications');
  const {today} = useCurrentTime();
  const [regimen, setRegimen] = useState(initialRegimen);
  const [showsErrors, setShowsErrors] = useState(false);
  const validRegimen = regimenSchema.safeParse(regimen).data ?? null;
  const isRunningWithoutEnd =
    regimen.startDate === storedStartDate &&
    storedStartDate < today &&
    getLastDate(initialRegimen) === null;

  return {
    regimen,
    validRegimen,
    errors: showsErrors ? getRegimenErrors(regimen, t) : {},
    isDirty: !isSameRegimen(regimen, initialRegimen),
    setRegimen: edited =>
      setRegimen(
        isRunningWithoutEnd && startsNewCount(regimen, edited)
          ? {...edited, startDate: today}
          : edited,
      ),
    validateRegimen: () => {
      setShowsErrors(true);
      return validRegimen;
    },
  };
};
