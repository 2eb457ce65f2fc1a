import type {ReactElement} from 'react';

import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../src/shared/datetime/localDate';
import {toInstant, toLocalDateTime} from '../../../src/shared/datetime/zonedTime';
import type {Preview} from '../preview';
import {DeviceSelect} from './DeviceSelect';
import {useDeviceState} from './useDeviceState';

const STEPS_MS = {'+5 min': 5 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS};
const TIME_ZONES = {
  Berlin: 'Europe/Berlin',
  London: 'Europe/London',
  'New York': 'America/New_York',
};

export const ClockControls = ({preview}: {preview: Preview}): ReactElement => {
  const {device} = preview;
  const advanceClock = (targetTime: Date): Promise<void> =>
    preview.getStandIns().notifier.advanceClock(targetTime);
  const {currentTime, timeZone} = useDeviceState(device);
  const {date, time} = toLocalDateTime(currentTime, timeZone);
  const setClock = (text: string): Promise<void> =>
    advanceClock(toInstant({date: text.slice(0, 10), time: text.slice(11, 16)}, timeZone));

  return (
    <section>
      <h2>Clock</h2>
      <label>
        Date and time
        <input
          type="datetime-local"
          value={`${date}T${time}`}
          onChange={({target}) => target.value && setClock(target.value)}
        />
      </label>
      <div className="buttons">
        {Object.entries(STEPS_MS).map(([title, stepMs]) => (
          <button
            key={title}
            onClick={() => advanceClock(new Date(currentTime.getTime() + stepMs))}>
            {title}
          </button>
        ))}
      </div>
      <DeviceSelect device={device} name="timeZone" label="Time zone" options={TIME_ZONES} />
    </section>
  );
};
