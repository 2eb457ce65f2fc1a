import {getCurrentLocalDateTime} from '../../../shared/datetime/zonedTime';
import type {Services} from '../../core/services/services';
import {deleteMedication, readRegimenChange, saveMedication} from '../medicationActions';
import {deleteUnreferencedPhotos, storePhoto} from '../medicationPhotos';
import type {ChangeStart, RegimenChange} from '../regimenChange';
import type {MedicationDraft} from './medicationFormSchema';

export type DraftSubmission = {draft: MedicationDraft; changeStart?: ChangeStart};

export type DraftResult = {kind: 'saved'} | {kind: 'needsChoice'; change: RegimenChange};

/** Saves the form with its photo. It writes nothing while the user must still choose a start. */
export const saveMedicationDraft = async (
  services: Services,
  {draft: {pickedPhoto, ...input}, changeStart}: DraftSubmission,
): Promise<DraftResult> => {
  const {clock, database, fileStorage} = services;
  const change = await readRegimenChange(database, input, getCurrentLocalDateTime(clock));
  if (change?.needsChoice && changeStart === undefined) {
    return {kind: 'needsChoice', change};
  }
  const saveRecord = (photoUri: string | null): Promise<void> =>
    database.runTransaction(transaction =>
      saveMedication(transaction, {...input, photoUri}, clock, changeStart),
    );
  await (pickedPhoto
    ? storePhoto(fileStorage, pickedPhoto, saveRecord)
    : saveRecord(input.photoUri));
  await deleteUnreferencedPhotos(services);
  return {kind: 'saved'};
};

export const deleteMedicationWithPhoto = async (
  services: Services,
  medicationId: string,
): Promise<void> => {
  await services.database.runTransaction(transaction =>
    deleteMedication(transaction, medicationId),
  );
  await deleteUnreferencedPhotos(services);
};
