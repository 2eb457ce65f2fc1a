import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {GlucoseUnit} from './glucoseUnit';
import type {DiaryTextOptions} from './valueText';

/** `glucoseUnit` is required wherever a blood sugar is shown. */
export const useDiaryTextOptions = (glucoseUnit: GlucoseUnit = 'mgPerDl'): DiaryTextOptions => {
  const {t, i18n} = useTranslation('diaries');
  return useMemo(
    () => ({t, translator: i18n, language: i18n.language, glucoseUnit}),
    [t, i18n, glucoseUnit],
  );
};
