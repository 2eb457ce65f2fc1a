import type {Transaction} from '../../../shared/database/database';
import {createRecordId} from '../../../shared/identifiers/recordId';
import {type IntakeOptions, logAttackIntakes} from '../attackIntakes';
import {isMeasurementType} from '../diaryDefinitions';
import type {Diary, DiaryEntry} from '../diaryEntry';
import {readGlucoseUnit, saveDiaryEntry, saveGlucoseUnit} from '../diaryRepository';
import {keepOriginalReading} from '../originalReading';
import type {DiarySubmission} from './diaryFormValues';

type DiaryForm = {diary: Diary; storedEntry: DiaryEntry | null; submission: DiarySubmission};

/** Saves each reading as an entry. The first has the note, and replaces `storedEntry`. */
export const saveDiaryForm = async (
  transaction: Transaction,
  {diary, storedEntry, submission}: DiaryForm,
  intakeOptions: IntakeOptions,
): Promise<void> => {
  const {recordedAt, note, glucoseUnit, readings} = submission;
  if (glucoseUnit !== (await readGlucoseUnit(transaction, diary.profileId))) {
    await saveGlucoseUnit(transaction, diary.profileId, glucoseUnit);
  }
  if (storedEntry && isMeasurementType(diary.type)) {
    await keepOriginalReading(transaction, storedEntry);
  }
  for (const [index, values] of readings.entries()) {
    const isFirst = index === 0;
    const entry = {
      ...diary,
      ...values,
      id: isFirst && storedEntry ? storedEntry.id : createRecordId(),
      recordedAt,
      note: isFirst ? note : null,
    } as DiaryEntry;
    await saveDiaryEntry(
      transaction,
      entry.type === 'migraine' ? await logAttackIntakes(transaction, entry, intakeOptions) : entry,
    );
  }
};
