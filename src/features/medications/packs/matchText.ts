import type {TFunction} from 'i18next';

import type {MedicationMatch} from './packMatches';

export const describeMatch = (
  {medication: {name, status}, relation, sharedSubstances}: MedicationMatch,
  t: TFunction<'packs'>,
): string =>
  t(`relation.${relation}`, {
    name: status === 'paused' ? t('pausedName', {name}) : name,
    substances: sharedSubstances.join(', '),
  });

export const formatReplacementOffer = (
  {medication: {name}, relation}: MedicationMatch,
  t: TFunction<'packs'>,
): string =>
  t(relation === 'sameProduct' ? 'replacement.refillOffer' : 'replacement.offer', {name});
