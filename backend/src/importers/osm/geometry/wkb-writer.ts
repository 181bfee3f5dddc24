import { RADIANS_PER_DEGREE } from '@vadrouille/domain/geo/coordinates';
import { clampValue } from '@vadrouille/domain/math/clamp-value';

import type { LonLat } from '../pbf/osm-elements';
import type { Shape } from './shape';

const MERCATOR_SRID = 3857;
const MERCATOR_RADIUS_M = 6_378_137;
const MERCATOR_MAX_LAT = 85.051129;

const LITTLE_ENDIAN = 1;
const WKB_TYPES = { point: 1, line: 2, area: 3 } as const;
/** Added to a type to give its Multi type. */
const MULTI_TYPE_OFFSET = 3;
const SRID_FLAG = 0x20000000;
const INITIAL_CAPACITY_BYTES = 64 * 1024;

/** Appends shapes to one buffer as PostGIS's extended Well-Known Binary, projected to EPSG:3857. */
export class WkbWriter {
  byteCount = 0;
  private view = new DataView(new ArrayBuffer(INITIAL_CAPACITY_BYTES));

  writeShape(shape: Shape): void {
    if (shape.kind === 'point') {
      this.writeParts(WKB_TYPES.point, [shape.position], (position) =>
        this.writePosition(position),
      );
    } else if (shape.kind === 'line') {
      this.writeParts(WKB_TYPES.line, shape.lines, (line) => this.writePositions(line));
    } else {
      this.writeParts(WKB_TYPES.area, shape.polygons, (rings) => {
        this.writeUint32(rings.length);
        for (const ring of rings) this.writePositions(ring);
      });
    }
  }

  /** Returns the bytes written since the last call. */
  takeBytes(): Buffer {
    const bytes = Buffer.from(this.view.buffer.slice(0, this.byteCount));
    this.byteCount = 0;
    return bytes;
  }

  private writeParts<Part>(
    type: number,
    parts: readonly Part[],
    writePart: (part: Part) => void,
  ): void {
    if (parts.length > 1) {
      this.writeHeader(type + MULTI_TYPE_OFFSET);
      this.writeUint32(parts.length);
    }
    for (const part of parts) {
      this.writeHeader(type);
      writePart(part);
    }
  }

  private writeHeader(type: number): void {
    const offset = this.allocateBytes(1);
    this.view.setUint8(offset, LITTLE_ENDIAN);
    this.writeUint32(type | SRID_FLAG);
    this.writeUint32(MERCATOR_SRID);
  }

  private writeUint32(value: number): void {
    const offset = this.allocateBytes(4);
    this.view.setUint32(offset, value, true);
  }

  private writePositions(positions: readonly LonLat[]): void {
    this.writeUint32(positions.length);
    for (const position of positions) this.writePosition(position);
  }

  private writePosition(position: LonLat): void {
    const lat = clampValue(position[1], -MERCATOR_MAX_LAT, MERCATOR_MAX_LAT);
    const offset = this.allocateBytes(16);
    this.view.setFloat64(offset, MERCATOR_RADIUS_M * position[0] * RADIANS_PER_DEGREE, true);
    this.view.setFloat64(
      offset + 8,
      MERCATOR_RADIUS_M * Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)),
      true,
    );
  }

  /** Returns the offset of the new bytes. It may replace `view`. */
  private allocateBytes(byteCount: number): number {
    const offset = this.byteCount;
    this.byteCount += byteCount;
    if (this.byteCount > this.view.byteLength) {
      const bytes = new Uint8Array(this.byteCount * 2);
      bytes.set(new Uint8Array(this.view.buffer));
      this.view = new DataView(bytes.buffer);
    }
    return offset;
  }
}
