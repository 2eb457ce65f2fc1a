import {useEffect, useState} from 'react';

import {useDependencies} from '../dependencies/DependenciesContext';
import type {Clock} from '../dependencies/deviceServices';
import type {LocalDate} from './localDate';
import {toLocalDateTime} from './zonedTime';

export type ClockReading = {currentTime: Date; timeZone: string; today: LocalDate};

export const readClock = (clock: Clock): ClockReading => {
  const currentTime = clock.getCurrentTime();
  const timeZone = clock.getTimeZone();
  return {currentTime, timeZone, today: toLocalDateTime(currentTime, timeZone).date};
};

/** Returns the phone's time, and renders again each minute. */
export const useCurrentTime = (): ClockReading => {
  const {clock} = useDependencies();
  const [reading, setReading] = useState(() => readClock(clock));
  useEffect(() => clock.subscribeToTicks(() => setReading(readClock(clock))), [clock]);
  return reading;
};
