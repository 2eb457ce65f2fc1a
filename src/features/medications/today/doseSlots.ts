import {groupItems} from '@apobell/contract/groupItems';

import {addDays} from '../../../shared/datetime/localDate';
import type {ClockReading} from '../../../shared/datetime/useCurrentTime';
import {type LocalDateTime, toLocalDateTime} from '../../../shared/datetime/zonedTime';
import type {DueDose} from '../intakes/dueDoses';
import {findNextDose} from '../intakes/nextDose';
import {getPostponedDueAt, type Postponements} from '../intakes/postponements';
import type {Medication} from '../medication';
import {listRegimens} from '../medicationState';
import {listRegimenTimes} from '../regimen/regimen';

type SlotKey = LocalDateTime & {profileId: string};

/** The doses of one person at one time. */
export type DoseSlot<SlotDose = DueDose> = SlotKey & {doses: SlotDose[]};

type NextSlotInput = {
  medications: Medication[];
  postponements: Postponements;
  openDoses: DueDose[];
};

export const getSlotId = ({date, time, profileId}: SlotKey): string =>
  `${date} ${time} ${profileId}`;

export const groupIntoSlots = <SlotDose extends DueDose>(doses: SlotDose[]): DoseSlot<SlotDose>[] =>
  [...groupItems(doses, getSlotId).values()].map(group => {
    const {date, time, profileId} = group[0];
    return {date, time, profileId, doses: group};
  });

/**
 * Returns each person's next unmarked doses, earliest first. A postponed dose has its new time.
 * A later day's are omitted while one of today is open, since they suggest that today is done.
 */
export const listNextSlots = (
  {medications, postponements, openDoses}: NextSlotInput,
  {currentTime, timeZone, today}: ClockReading,
): DoseSlot[] => {
  const getDueAt = (dose: DueDose): Date => getPostponedDueAt(dose, postponements.get(dose.id));
  const isUpcoming = (dose: DueDose): boolean => getDueAt(dose) > currentTime;
  const nextDoses = medications
    .filter(({status}) => status === 'active')
    .filter(medication => listRegimens(medication).flatMap(listRegimenTimes).length > 0)
    .flatMap(medication => findNextDose(medication, addDays(today, -1), timeZone, isUpcoming) ?? [])
    .map(dose => ({...dose, dueAt: getDueAt(dose), ...toLocalDateTime(getDueAt(dose), timeZone)}))
    .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime());
  const slotsByProfile = groupItems(groupIntoSlots(nextDoses), ({profileId}) => profileId);
  const hasOpenDoseToday = (profileId: string): boolean =>
    openDoses.some(dose => dose.profileId === profileId && dose.date === today);
  return [...slotsByProfile.values()]
    .map(([firstSlot]) => firstSlot)
    .filter(({date, profileId}) => date === today || !hasOpenDoseToday(profileId));
};
