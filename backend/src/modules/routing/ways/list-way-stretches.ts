import type { WayStretch } from '@vadrouille/domain/trails/trail-ways';

import type { SampledWay } from './trace-line';

/** A way matched for fewer samples is a side way that the line only brushes at a junction. */
const MIN_RUN_SAMPLE_COUNT = 2;

/** Between two parts off the network, fewer samples are a way that the line only crosses. */
const MIN_MATCHED_SAMPLE_COUNT = 6;

/** Up to this many samples off the network are an inaccuracy of the line or of the way. */
const MAX_BRIDGED_SAMPLE_COUNT = 3;

type Sample = SampledWay | undefined;

interface Run {
  start: number;
  end: number;
  way: Sample;
}

/** Groups the consecutive samples of equal key. */
function listRuns(samples: readonly Sample[], getKey: (way: Sample) => unknown): Run[] {
  const runs: Run[] = [];
  samples.forEach((way, index) => {
    const run = runs.at(-1);
    if (run && (way === run.way || getKey(way) === getKey(run.way))) run.end++;
    else runs.push({ start: index, end: index + 1, way });
  });
  return runs;
}

function removeMatchNoise(rawSamples: readonly Sample[]): Sample[] {
  const samples = [...rawSamples];
  for (const { start, end, way } of listRuns(samples, Boolean)) {
    if (way && end - start < MIN_MATCHED_SAMPLE_COUNT) samples.fill(undefined, start, end);
  }
  for (const { start, end, way } of listRuns(samples, JSON.stringify)) {
    const [before, after] = [samples[start - 1], samples[end]];
    const isNoise = way
      ? end - start < MIN_RUN_SAMPLE_COUNT
      : end - start <= MAX_BRIDGED_SAMPLE_COUNT && before && after;
    if (isNoise) samples.fill(before ?? after, start, end);
  }
  return samples;
}

/** `samples` divide equally the span of `lengthM` that starts at `offsetM`. */
export function listWayStretches(
  samples: readonly Sample[],
  offsetM: number,
  lengthM: number,
): WayStretch[] {
  const getDistanceM = (index: number): number =>
    Math.round(offsetM + (index * lengthM) / samples.length);
  return listRuns(removeMatchNoise(samples), JSON.stringify).flatMap(({ start, end, way }) =>
    way ? [{ startM: getDistanceM(start), endM: getDistanceM(end), ...way }] : [],
  );
}
