import {getLocales} from 'react-native-localize';

import type {Locale} from '../../shared/dependencies/deviceServices';

export const locale: Locale = {
  listLanguageCodes: () => getLocales().map(({languageCode}) => languageCode),
};
