import type {i18n} from 'i18next';

import {toLocalDateTime} from '../../../shared/datetime/zonedTime';
import {listPacks, type StoredPack} from '../../cabinet/cabinetRepository';
import {listExpiryMonths} from '../../cabinet/expiryMonths';
import {EXPIRY_REMINDER_SETTING} from '../../cabinet/expiryReminderSetting';
import {formatPackName} from '../../cabinet/packText';
import {readSetting} from '../../core/settings/settingsRepository';
import type {ReminderKindDefinition} from './reminderKind';

const EXPIRY_REMINDER_TIME = '09:00';
const MAX_NAME_COUNT = 5;

const formatPackNames = (packs: StoredPack[], translator: i18n): string => {
  const t = translator.getFixedT(null, 'cabinet');
  const names = [...new Set(packs.map(pack => formatPackName(pack, t)))];
  return names.slice(0, MAX_NAME_COUNT).join(', ') + (names.length > MAX_NAME_COUNT ? ', …' : '');
};

/** The whole cabinet is one record, so that a month has one reminder however its packs change. */
export const EXPIRY_KIND: ReminderKindDefinition = {
  category: 'oneTime',
  listOccurrences: async (reader, {currentTime, timeZone}) => {
    if (!(await readSetting(reader, EXPIRY_REMINDER_SETTING))) {
      return [];
    }
    const today = toLocalDateTime(currentTime, timeZone).date;
    return listExpiryMonths(await listPacks(reader), today).map(({startDate, packs}) => ({
      profileId: null,
      recordId: 'cabinet',
      occurrenceId: startDate,
      date: startDate,
      time: EXPIRY_REMINDER_TIME,
      recordCount: packs.length,
      getLabel: translator => formatPackNames(packs, translator),
    }));
  },
  getRoute: () => ({stack: 'root', screen: 'Cabinet'}),
};
