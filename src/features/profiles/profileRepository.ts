import type {SqlReader, Transaction} from '../../shared/database/database';
import {saveRow} from '../../shared/database/rowWriter';
import type {LocalDate} from '../../shared/datetime/localDate';
import type {Hue} from '../../shared/theme/hues';

export type Profile = {
  id: string;
  name: string;
  birthDate: LocalDate | null;
  color: Hue;
  createdAt: string;
};

export const listProfiles = (reader: SqlReader): Promise<Profile[]> =>
  reader.selectRows<Profile>(
    `SELECT id, name, birth_date AS birthDate, color, created_at AS createdAt
     FROM profiles ORDER BY created_at, rowid`,
  );

export const saveProfile = (transaction: Transaction, profile: Profile): Promise<void> =>
  saveRow(transaction, 'profiles', {
    id: profile.id,
    name: profile.name,
    birth_date: profile.birthDate,
    color: profile.color,
    created_at: profile.createdAt,
  });
