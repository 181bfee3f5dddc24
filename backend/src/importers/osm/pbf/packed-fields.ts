import type Pbf from 'pbf';

/** `Pbf` reads on past its buffer, so a corrupt length would otherwise exhaust the heap. */
function readFieldEnd(pbf: Pbf): number {
  const end = pbf.readPackedEnd();
  if (end > pbf.length) throw new Error(`field end ${end} exceeds message length ${pbf.length}`);
  return end;
}

/** Faster than `readSVarint`, whose remainder operation runs in floating point. */
function readDelta(pbf: Pbf): number {
  const zigzag = pbf.readVarint();
  return zigzag & 1 ? (zigzag + 1) * -0.5 : zigzag * 0.5;
}

/** Appends a packed, delta-coded field to `values`. */
export function readDeltas(pbf: Pbf, values: number[]): void {
  const end = readFieldEnd(pbf);
  let value = values.at(-1) ?? 0;
  while (pbf.pos < end) values.push((value += readDelta(pbf)));
}

/** Reads a long packed, delta-coded field into an array of the exact size. */
export function readDeltaColumn(pbf: Pbf): Float64Array {
  const end = readFieldEnd(pbf);
  const bytes = pbf.buf;
  let valueCount = end - pbf.pos;
  // The high bit is set on every byte of a varint but the last.
  for (let offset = pbf.pos; offset < end; offset++) valueCount -= (bytes[offset] as number) >> 7;
  const values = new Float64Array(valueCount);
  let value = 0;
  for (let index = 0; index < valueCount; index++) values[index] = value += readDelta(pbf);
  return values;
}

export function readIndexes(pbf: Pbf, indexes: number[]): void {
  const end = readFieldEnd(pbf);
  while (pbf.pos < end) indexes.push(pbf.readVarint());
}
