import {strToU8} from 'fflate';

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

export const listTemporaryPaths = ({device, services}) =>
  Object.keys(device.getState().files).filter(path =>
    path.startsWith(services.fileStorage.temporaryDirectory),
  );
