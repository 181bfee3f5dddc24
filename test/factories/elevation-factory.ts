import { writeArrayBuffer } from 'geotiff';

type Terrain = (lon: number, lat: number) => number;

/** Returns a 3 arc second tile whose south-west corner is at `minLon`, `minLat`. */
export function createHgt(minLon: number, minLat: number, getElevationM: Terrain) {
  const bytes = Buffer.alloc(2 * 1201 ** 2);
  for (let index = 0; index < 1201 ** 2; index++) {
    const lat = minLat + 1 - Math.floor(index / 1201) / 1200;
    bytes.writeInt16BE(Math.round(getElevationM(minLon + (index % 1201) / 1200, lat)), 2 * index);
  }
  return bytes;
}

/** Returns a square WGS 84 GeoTIFF of `size` pixels of `step` degrees. */
export function createGeoTiff({ minLon, maxLat, step, size }, getElevationM: Terrain, tags = {}) {
  const values = Float32Array.from({ length: size ** 2 }, (_value, index) =>
    getElevationM(
      minLon + ((index % size) + 0.5) * step,
      maxLat - (Math.floor(index / size) + 0.5) * step,
    ),
  );
  return Buffer.from(
    writeArrayBuffer(values, {
      width: size,
      height: size,
      ModelTiepoint: [0, 0, 0, minLon, maxLat, 0],
      ModelPixelScale: [step, step, 0],
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ...tags,
    }),
  );
}
