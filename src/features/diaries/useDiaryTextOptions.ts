import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {DiaryTextOptions} from './diaryText';
import type {GlucoseUnit} from './glucoseUnit';

export const useDiaryTextOptions = (glucoseUnit: GlucoseUnit): DiaryTextOptions => {
  const {t, i18n} = useTranslation('diaries');
  return useMemo(
    () => ({t, language: i18n.language, glucoseUnit}),
    [t, i18n.language, glucoseUnit],
  );
};
