import type {Services} from '../../src/features/core/services/services';
import {writeSetting} from '../../src/features/core/settings/settingsRepository';
import {saveReminderSchedule} from '../../src/features/diaries/measurementReminderRepository';
import {ACTIVE_PROFILE_SETTING} from '../../src/features/profiles/activeProfileSetting';
import {saveProfile} from '../../src/features/profiles/profileRepository';
import {addDays} from '../../src/shared/datetime/localDate';
import {getCurrentLocalDateTime} from '../../src/shared/datetime/zonedTime';
import {addSampleCabinet} from './sampleCabinet';
import {addSampleDiaries} from './sampleDiaries';
import {addSampleMedications} from './sampleMedications';
import {addSamplePractices} from './samplePractices';
import {CHILD, GRANDPARENT, PARENT} from './sampleProfiles';
import {addSampleVaccinations} from './sampleVaccinations';

/** Adds three fictional profiles with records up to yesterday. Loading again resets them. */
export const loadSampleFamily = ({clock, database}: Services): Promise<void> =>
  database.runTransaction(async transaction => {
    const today = getCurrentLocalDateTime(clock).date;
    for (const profile of [PARENT, CHILD, GRANDPARENT]) {
      await transaction.executeStatement('DELETE FROM profiles WHERE id = ?', [profile.id]);
      await saveProfile(transaction, {...profile, createdAt: clock.getCurrentTime().toISOString()});
    }
    await writeSetting(transaction, ACTIVE_PROFILE_SETTING, PARENT.id);
    await addSampleMedications(transaction, today, clock);
    await addSamplePractices(transaction, today, clock);
    await addSampleCabinet(transaction, today);
    await addSampleVaccinations(transaction, today);
    await addSampleDiaries(transaction, {parentId: PARENT.id, childId: CHILD.id}, today);
    await saveReminderSchedule(
      transaction,
      {profileId: PARENT.id, type: 'bloodPressure'},
      {times: ['07:30', '19:30'], endDate: addDays(today, 3)},
      {date: addDays(today, -3), time: '00:00'},
    );
  });
