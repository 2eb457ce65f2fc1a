/** A code that the camera has not reported for this long has left the view. */
const ABSENCE_MS = 2000;

type ScanFilter = {
  /** Records a sighting of `text`. Returns true when the code has just come into view. */
  acceptScan: (text: string, currentTime: Date) => boolean;
  hasScan: (text: string) => boolean;
  /** Makes the codes in view count as new. */
  clearScans: () => void;
};

/** The camera reports a code in every frame, and the two codes of one pack in turns. */
export const createScanFilter = (): ScanFilter => {
  const lastScanTimes = new Map<string, number>();
  return {
    acceptScan: (text, currentTime) => {
      const lastScanTime = lastScanTimes.get(text) ?? -Infinity;
      lastScanTimes.set(text, currentTime.getTime());
      return currentTime.getTime() - lastScanTime >= ABSENCE_MS;
    },
    hasScan: text => lastScanTimes.has(text),
    clearScans: () => lastScanTimes.clear(),
  };
};
