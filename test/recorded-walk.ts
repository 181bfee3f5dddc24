import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';
import { computeRecordedGainM } from '@vadrouille/domain/recording/recorded-figures';
import type { LogEntry, RecordedFix } from '@vadrouille/domain/recording/recording-log';
import { createTrackRecorder } from '@vadrouille/domain/recording/track-recorder';

const ORIGIN = { lon: 6.1, lat: 45.9 };
const START_MS = Date.UTC(2027, 5, 21, 7);

/** Returns one fix a second. `getPose` gives the metres east, north and up at a given second. */
export function createFixes(
  startS: number,
  endS: number,
  getPose: (second: number) => number[],
  accuracyM = 5,
): RecordedFix[] {
  return Array.from({ length: endS - startS }, (_, index) => {
    const [eastM = 0, northM = 0, altitudeM = 1000] = getPose(startS + index);
    const timestampMs = START_MS + (startS + index) * 1000;
    return { ...offsetCoordinates(ORIGIN, eastM, northM), accuracyM, altitudeM, timestampMs };
  });
}

/** Adds errors of standard deviation `sigmaM` on each axis, correlated over `correlationS`. */
export function addNoise(
  fixes: RecordedFix[],
  { sigmaM, correlationS }: { sigmaM: number; correlationS: number },
): RecordedFix[] {
  const random = createSeededRandom('noise');
  const sampleNormal = () =>
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const decay = Math.exp(-1 / correlationS);
  let errorsM = [0, 0, 0];
  return fixes.map((fix) => {
    errorsM = errorsM.map(
      (errorM) => decay * errorM + Math.sqrt(1 - decay ** 2) * sigmaM * sampleNormal(),
    );
    const [eastM = 0, northM = 0, upM = 0] = errorsM;
    const altitudeM = fix.altitudeM === null ? null : fix.altitudeM + 1.5 * upM;
    return { ...fix, ...offsetCoordinates(fix, eastM, northM), altitudeM };
  });
}

export function recordEntries(entries: LogEntry[]) {
  const recorder = createTrackRecorder();
  for (const entry of [...entries, 'break' as const]) recorder.addEntry(entry);
  const track = recorder.getTrack();
  return { ...track, gainM: computeRecordedGainM(track) };
}
