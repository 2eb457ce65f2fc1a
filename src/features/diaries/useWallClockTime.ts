import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {toWallClockTime, type WallClockTime} from '../../shared/datetime/wallClockTime';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';

/** Returns the phone's local time, and renders again each minute. */
export const useWallClockTime = (): WallClockTime => {
  const {currentTime, timeZone} = useCurrentTime();
  return toWallClockTime(toLocalDateTime(currentTime, timeZone));
};
