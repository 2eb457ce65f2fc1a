import {z} from 'zod';

import type {SqlReader} from '../../shared/database/database';
import {HUE_NAMES} from '../../shared/theme/hues';

/** Part of the file format, so that a preview needs no knowledge of the file's schema version. */
export const PROFILE_SUMMARY_SCHEMA = z.object({
  id: z.string(),
  name: z.string(),
  color: z.enum(HUE_NAMES).catch(HUE_NAMES[0]),
  medicationCount: z.int(),
  vaccinationCount: z.int(),
  diaryEntryCount: z.int(),
});

export type ProfileSummary = z.infer<typeof PROFILE_SUMMARY_SCHEMA>;

export const listProfileSummaries = (reader: SqlReader): Promise<ProfileSummary[]> =>
  reader.selectRows<ProfileSummary>(
    `SELECT id, name, color,
       (SELECT count(*) FROM medications WHERE profile_id = profiles.id) AS medicationCount,
       (SELECT count(*) FROM vaccinations WHERE profile_id = profiles.id) AS vaccinationCount,
       (SELECT count(*) FROM diary_entries WHERE profile_id = profiles.id) AS diaryEntryCount
     FROM profiles ORDER BY created_at, rowid`,
  );
