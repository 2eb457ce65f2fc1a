import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ReminderSuggestion} from '../../features/vaccinations/calendar/doseSuggestion';
import {formatCalendarDose, formatCalendarRow} from '../../features/vaccinations/catalogueText';
import {formatDiseaseNames} from '../../features/vaccinations/diseases';
import {formatDate} from '../../shared/datetime/dateFormat';
import {joinTexts} from '../../shared/text/joinTexts';
import {Banner} from '../../shared/ui/feedback/Banner';

type ReminderSuggestionBannerProps = {
  suggestion: ReminderSuggestion;
  hasBirthDate: boolean;
  onAccept: () => void;
};

export const ReminderSuggestionBanner = ({
  suggestion: {row, date, doseNumber, diseaseCodes, isBelowSeasonalAge},
  hasBirthDate,
  onAccept,
}: ReminderSuggestionBannerProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const diseases = formatDiseaseNames(diseaseCodes, t);
  const doseName = doseNumber ? t('history.dose', {doseNumber}) : formatCalendarDose(row, t);
  const sentences = [
    isBelowSeasonalAge
      ? t('edit.seasonalRiskGroups', {
          diseases,
          age: t(`calendar.${row.age.unit}`, {count: row.age.from}),
        })
      : t('edit.suggestion', {diseases, rule: formatCalendarRow(row, t, i18n.language)}),
    row.kind === 'booster' && t('edit.boosterCondition'),
    !hasBirthDate && t('edit.ageAssumed'),
  ];
  return (
    <Banner
      icon={CalendarClock}
      title={isBelowSeasonalAge ? t('edit.nextSeason') : doseName}
      message={joinTexts(sentences, ' ')}
      action={{
        title: t('edit.acceptSuggestion', {date: formatDate(date, 'medium', i18n.language)}),
        onPress: onAccept,
      }}
    />
  );
};
