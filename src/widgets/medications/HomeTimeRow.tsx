import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Medication} from '../../features/medications/medication';
import {getLatestRegimen} from '../../features/medications/medicationState';
import {formatList} from '../../features/medications/regimen/intakeTimes';
import {listRegimenTimes} from '../../features/medications/regimen/regimen';
import {getZoneCity} from '../../features/medications/timeline/timeFormat';
import {type SetRegimenTimeZone} from '../../features/medications/timeline/timelineHooks';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {toInstant, toLocalDateTime} from '../../shared/datetime/zonedTime';
import {SwitchRow} from '../../shared/ui/rows/SwitchRow';

type HomeTimeRowProps = {
  medication: Medication;
  title: string;
  homeZone: string;
  onChange: SetRegimenTimeZone;
};

/** Switches between `homeZone` and the phone's zone, and states the resulting times here. */
export const HomeTimeRow = ({
  medication,
  title,
  homeZone,
  onChange,
}: HomeTimeRowProps): ReactElement => {
  const {t} = useTranslation('medications');
  const {today, timeZone} = useCurrentTime();
  const regimen = getLatestRegimen(medication);
  const keepsHomeTime = regimen.timeZone !== null;
  const times = [...new Set(listRegimenTimes(regimen).map(({time}) => time))];
  const localTimes = times.map(
    time => toLocalDateTime(toInstant({date: today, time}, homeZone), timeZone).time,
  );
  return (
    <SwitchRow
      title={title}
      subtitle={t(keepsHomeTime ? 'homeTime.kept' : 'homeTime.local', {
        city: getZoneCity(homeZone),
        times: formatList(times, t),
        localTimes: formatList(localTimes, t),
      })}
      isOn={keepsHomeTime}
      onChange={isOn => onChange(medication, isOn ? homeZone : null)}
    />
  );
};
