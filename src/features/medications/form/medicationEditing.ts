import {readZonedTime} from '../../../shared/datetime/zonedTime';
import type {Services} from '../../core/services/services';
import type {MedicationInput} from '../medication';
import {deleteMedication, saveMedication, type SaveOptions} from '../medicationActions';
import {deleteUnreferencedPhotos, storePhoto} from '../medicationPhotos';
import {findMedication} from '../medicationRepository';
import {type ChangeReview, reviewChange} from '../timeline/changeReview';
import {findCorrectableDate} from '../timeline/dateCorrection';
import type {MedicationDraft} from './medicationFormSchema';

/** `answers` holds what the user has replied to the earlier `DraftQuestion`s. */
export type DraftSubmission = {
  draft: MedicationDraft;
  answers?: Pick<SaveOptions, 'correctsPast' | 'confirmedStart' | 'isStrengthChanged'>;
};

export type DraftQuestion =
  {kind: 'correction'; date: 'start' | 'end'} | {kind: 'changeStart'; review: ChangeReview};

const findQuestion = async (
  {clock, database}: Services,
  input: MedicationInput,
  options: SaveOptions,
): Promise<DraftQuestion | null> => {
  const now = readZonedTime(clock);
  const stored = await findMedication(database, input.id, now);
  if (!stored || options.correctsPast || options.confirmedStart) {
    return null;
  }
  const date = findCorrectableDate(stored, input.regimen);
  if (date && options.correctsPast === undefined) {
    return {kind: 'correction', date};
  }
  const review = await reviewChange(database, stored, input, now, options);
  return review?.isPostponed || review?.isDayReduced ? {kind: 'changeStart', review} : null;
};

/** Saves the form with its photo and returns null, or writes nothing and returns a question. */
export const saveMedicationDraft = async (
  services: Services,
  {draft: {pickedPhoto, changeDate, ...input}, answers}: DraftSubmission,
): Promise<DraftQuestion | null> => {
  const {clock, database, fileStorage} = services;
  const options = {...answers, earliestDate: changeDate};
  const question = await findQuestion(services, input, options);
  if (question) {
    return question;
  }
  const saveRecord = (photoUri: string | null): Promise<void> =>
    database.runTransaction(transaction =>
      saveMedication(transaction, {...input, photoUri}, clock, options),
    );
  await (pickedPhoto
    ? storePhoto(fileStorage, pickedPhoto, saveRecord)
    : saveRecord(input.photoUri));
  await deleteUnreferencedPhotos(services);
  return null;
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
