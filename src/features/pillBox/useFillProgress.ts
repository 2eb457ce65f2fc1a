import {z} from 'zod';

import type {LocalDate} from '../../shared/datetime/localDate';
import type {Setting} from '../core/settings/settingsRepository';
import {useSaveSetting, useSetting} from '../core/settings/useSetting';

const progressSchema = z.object({
  profileId: z.string(),
  startDate: z.iso.date(),
  rowIds: z.array(z.string()),
});

/** Stored, because starting again after an interruption would put medicines into the box twice. */
const FILL_PROGRESS_SETTING: Setting<z.infer<typeof progressSchema> | null> = {
  name: 'pillBoxProgress',
  schema: progressSchema.nullable(),
  defaultValue: null,
};

type FillProgress = {
  filledRowIds: string[];
  saveFilledRowIds: (rowIds: string[], onSaved?: () => void) => void;
};

export const useFillProgress = (profileId: string, startDate: LocalDate): FillProgress => {
  const progress = useSetting(FILL_PROGRESS_SETTING);
  const saveProgress = useSaveSetting(FILL_PROGRESS_SETTING);
  const isSameBox = progress?.profileId === profileId && progress.startDate === startDate;
  return {
    filledRowIds: isSameBox ? progress.rowIds : [],
    saveFilledRowIds: (rowIds, onSaved) =>
      saveProgress(rowIds.length > 0 ? {profileId, startDate, rowIds} : null, {onSuccess: onSaved}),
  };
};

/** Returns the first date of the week whose box is partly filled, unless it has passed. */
export const useUnfinishedStartDate = (
  profileId: string,
  today: LocalDate,
): LocalDate | undefined => {
  const progress = useSetting(FILL_PROGRESS_SETTING);
  return progress?.profileId === profileId && progress.startDate >= today
    ? progress.startDate
    : undefined;
};
