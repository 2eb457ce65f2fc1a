import Globe from 'lucide-react-native/icons/globe';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSaveSetting, useSetting} from '../../features/core/settings/useSetting';
import {KNOWN_TIME_ZONE_SETTING} from '../../features/reminderSetup/reminderSettings';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';

const getCityName = (timeZone: string): string => timeZone.replace(/.*\//, '').replace(/_/g, ' ');

/** Renders from a change of the phone's local time by travel until the user dismisses it. */
export const TimeZoneNotice = (): ReactElement | null => {
  const {t} = useTranslation('reminders');
  const {currentTime, timeZone} = useCurrentTime();
  const knownTimeZone = useSetting(KNOWN_TIME_ZONE_SETTING) ?? timeZone;
  const saveKnownTimeZone = useSaveSetting(KNOWN_TIME_ZONE_SETTING);
  if (
    toLocalDateTime(currentTime, knownTimeZone).time === toLocalDateTime(currentTime, timeZone).time
  ) {
    return null;
  }
  return (
    <Gutter>
      <Banner
        tone="warning"
        icon={Globe}
        title={t('timeZone.title')}
        message={t('timeZone.message', {
          current: getCityName(timeZone),
          previous: getCityName(knownTimeZone),
        })}
        onDismiss={() => saveKnownTimeZone(timeZone)}
      />
    </Gutter>
  );
};
