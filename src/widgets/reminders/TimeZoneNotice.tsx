import Globe from 'lucide-react-native/icons/globe';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useSaveSetting, useSetting} from '../../features/core/settings/useSetting';
import {getZoneCity} from '../../features/medications/timeline/timeFormat';
import {useSetRegimenTimeZone} from '../../features/medications/timeline/timelineHooks';
import {KNOWN_TIME_ZONE_SETTING} from '../../features/reminderSetup/reminderSettings';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {Sheet} from '../../shared/ui/overlays/Sheet';
import {HomeTimeChoices} from '../medications/HomeTimeChoices';

/** Renders from a change of the phone's local time by travel until the user dismisses it. */
export const TimeZoneNotice = (): ReactElement | null => {
  const {t} = useTranslation('reminders');
  const {t: tMedication} = useTranslation(['medications', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {currentTime, timeZone} = useCurrentTime();
  const knownTimeZone = useSetting(KNOWN_TIME_ZONE_SETTING) ?? timeZone;
  const saveKnownTimeZone = useSaveSetting(KNOWN_TIME_ZONE_SETTING);
  const setRegimenTimeZone = useSetRegimenTimeZone();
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
          current: getZoneCity(timeZone),
          previous: getZoneCity(knownTimeZone),
        })}
        action={{title: tMedication('homeTime.choose'), onPress: () => setIsSheetOpen(true)}}
        onDismiss={() => saveKnownTimeZone(timeZone)}
      />
      <Sheet
        title={tMedication('homeTime.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <HomeTimeChoices formerZone={knownTimeZone} onChange={setRegimenTimeZone} />
        <Button title={tMedication('common:done')} onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </Gutter>
  );
};
