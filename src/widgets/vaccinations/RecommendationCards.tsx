import type {Recommendation} from '@apobell/contract/vaccines';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Profile} from '../../features/profiles/profileRepository';
import {isRowForAge} from '../../features/vaccinations/calendar/calendarDates';
import {selectTranslation} from '../../features/vaccinations/catalogueText';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/layout/Card';
import {RecommendationSource} from './RecommendationSource';
import {VaccinationCalendarRow} from './VaccinationCalendarRow';

type RecommendationCardsProps = {
  heading: string;
  recommendation: Recommendation;
  profile: Profile;
};

export const RecommendationCards = ({
  heading,
  recommendation,
  profile,
}: RecommendationCardsProps): ReactElement => {
  const {t, i18n} = useTranslation('vaccinations');
  const {today} = useCurrentTime();
  const {information, calendar, source} = recommendation;
  const {name, birthDate} = profile;
  return (
    <>
      <Card style={styles.card}>
        <AppText role="heading" variant="rowTitle">
          {heading}
        </AppText>
        <AppText>{selectTranslation(information, i18n.language)}</AppText>
        <AppText role="heading" variant="rowTitle" style={styles.secondHeading}>
          {t('info.recommendation')}
        </AppText>
        <AppText>{selectTranslation(recommendation.recommendation, i18n.language)}</AppText>
      </Card>
      <Card style={styles.card}>
        <AppText role="heading" variant="rowTitle">
          {t('info.calendar')}
        </AppText>
        {calendar.map((row, index) => (
          <VaccinationCalendarRow
            key={index}
            row={row}
            matchingProfileName={birthDate && isRowForAge(row, birthDate, today) ? name : null}
          />
        ))}
        {calendar.length === 0 && <AppText>{t('info.notInCalendar')}</AppText>}
        {calendar.length > 0 && birthDate === null && (
          <AppText variant="metadata" color="textSecondary">
            {t('info.birthDateMissing', {name})}
          </AppText>
        )}
      </Card>
      <RecommendationSource source={source} />
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.chip},
  secondHeading: {paddingTop: SPACING.chip},
});
