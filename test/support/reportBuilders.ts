import {strToU8} from 'fflate';

import {listEntriesInPeriod} from '../../src/features/diaries/diaryRepository';
import {pickImportFile} from '../../src/features/diaryImport/importFile';
import {createImportPreview} from '../../src/features/diaryImport/importPreview';
import {createI18n} from '../../src/features/localisation/i18n';
import {readClock} from '../../src/shared/datetime/useCurrentTime';
import {ANNA} from './profileBuilders';

export const buildReportScope = ({clock}, {language = 'en', ...overrides} = {}) => ({
  profile: ANNA,
  period: {startDate: '2026-01-12', endDate: '2027-01-11'},
  clockReading: readClock(clock),
  i18n: createI18n(language),
  ...overrides,
});

/** `content` is text or bytes. */
export const buildCsvFile = content => ({
  name: 'readings.csv',
  content: typeof content === 'string' ? strToU8(content) : content,
});

export const previewImport = async (
  {device, services},
  type,
  content,
  {profileId = ANNA.id, defaultContext = null} = {},
) => {
  device.updateState({pickedFile: buildCsvFile(content)});
  return createImportPreview(services.database, profileId, await pickImportFile(services, type), {
    type,
    defaultContext,
    clockReading: readClock(services.clock),
    i18n: createI18n('en'),
  });
};

/** Returns the entries without their ids, oldest first. */
export const listEntryContents = async ({database}, type, profileId = ANNA.id) =>
  (
    await listEntriesInPeriod(
      database,
      {profileId, type},
      {startDate: '1900-01-01', endDate: '2100-01-01'},
    )
  ).map(({id, profileId, ...content}) => content);

export const listTemporaryPaths = ({device, services}) =>
  Object.keys(device.getState().files).filter(path =>
    path.startsWith(services.fileStorage.temporaryDirectory),
  );
