import type {Pharmacy} from '@apobell/contract/pharmacies';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {isRosterValidAt, listDutyPeriods} from '../../features/pharmacies/dutyPeriods';
import {formatDateAndTime} from '../../features/pharmacies/pharmacyFormat';
import {useFormatContext} from '../../features/pharmacies/useFormatContext';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/layout/Card';
import {DutyLineBanner} from './DutyLineBanner';

type DutyPeriodsCardProps = {pharmacy: Pharmacy; dutyRosterValidUntil?: string | null};

export const DutyPeriodsCard = ({
  pharmacy,
  dutyRosterValidUntil,
}: DutyPeriodsCardProps): ReactElement => {
  const {t, language, currentTime} = useFormatContext();
  const periods = listDutyPeriods(pharmacy, currentTime);
  if (periods.length === 0 && !isRosterValidAt(dutyRosterValidUntil, currentTime)) {
    return <DutyLineBanner reason="dutyUnknown" />;
  }
  return (
    <Card>
      {periods.length === 0 && <AppText>{t('detail.noDuties')}</AppText>}
      {periods.map(({kind, start, end}) => (
        <View key={kind + start.toISOString()} accessible>
          <AppText variant="button" color={kind}>
            {t(`status.${kind}`)}
          </AppText>
          <AppText>
            {t('detail.dutyPeriod', {
              start: formatDateAndTime(start, language),
              end: formatDateAndTime(end, language),
            })}
          </AppText>
        </View>
      ))}
      {[...new Set(periods.map(period => period.kind))].map(kind => (
        <AppText key={kind} variant="metadata" color="textSecondary">
          {t(`dutyMeaning.${kind}`)}
        </AppText>
      ))}
    </Card>
  );
};
