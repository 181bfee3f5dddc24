import type { Shape } from '../geometry/shape';
import { WkbWriter } from '../geometry/wkb-writer';
import type { ElementType, LonLat } from '../pbf/osm-elements';
import type { MapFeature } from './create-feature';
import type { LayerRule } from './layer-rules';

/** Features by column. Most share their attributes with others, so each set is sent once. */
export interface FeatureColumns {
  /** A JSON array of the distinct attribute sets. */
  attributeSets: string;
  attributeSetIndexes: number[];
  osmIds: number[];
  mortonCodes: number[];
  /** The geometries, end to end. */
  wkb: Buffer;
  wkbOffsets: number[];
  wkbLengths: number[];
}

type RowColumns = Omit<FeatureColumns, 'attributeSets' | 'wkb'>;

const MORTON_CELL_COUNT = 2 ** 16;

/** Moves bit n of a 16-bit `value` to bit 2n. */
function spreadBits(value: number): number {
  let bits = (value | (value << 8)) & 0x00ff00ff;
  bits = (bits | (bits << 4)) & 0x0f0f0f0f;
  bits = (bits | (bits << 2)) & 0x33333333;
  return (bits | (bits << 1)) & 0x55555555;
}

function getFirstPosition(shape: Shape): LonLat {
  if (shape.kind === 'point') return shape.position;
  return (shape.kind === 'line' ? shape.lines[0]?.[0] : shape.polygons[0]?.[0][0]) as LonLat;
}

/** Returns a sort key that is close for shapes that are close, on a grid of about 400 m. */
function computeMortonCode(shape: Shape): number {
  const [lon, lat] = getFirstPosition(shape);
  const column = Math.floor(((lon + 180) / 360) * (MORTON_CELL_COUNT - 1));
  const row = Math.floor(((lat + 90) / 180) * (MORTON_CELL_COUNT - 1));
  return spreadBits(column) | (spreadBits(row) << 1);
}

function createRowColumns(): RowColumns {
  return { attributeSetIndexes: [], osmIds: [], mortonCodes: [], wkbOffsets: [], wkbLengths: [] };
}

function serializeAttributeSet(osmType: ElementType, feature: MapFeature): string {
  const { rule, shape, minZoom, areaM2, attributes } = feature;
  return JSON.stringify({
    osmType,
    layer: rule.layer,
    class: rule.class,
    minZoom,
    isCut: shape.isCut,
    areaM2,
    ...attributes,
  });
}

/** Accumulates the features of one INSERT statement. */
export class FeatureBatch {
  private readonly wkbWriter = new WkbWriter();
  private readonly attributeSetIndexes = new Map<string | LayerRule, number>();
  private attributeSets: string[] = [];
  private columns = createRowColumns();

  get featureCount(): number {
    return this.columns.osmIds.length;
  }

  addFeature(osmType: ElementType, osmId: number, feature: MapFeature): void {
    const { columns, wkbWriter } = this;
    const { shape } = feature;
    const wkbOffset = wkbWriter.byteCount;
    wkbWriter.writeShape(shape);
    columns.attributeSetIndexes.push(this.internAttributeSet(osmType, feature));
    columns.osmIds.push(osmId);
    columns.mortonCodes.push(computeMortonCode(shape));
    columns.wkbOffsets.push(wkbOffset);
    columns.wkbLengths.push(wkbWriter.byteCount - wkbOffset);
  }

  /** Returns the features added since the last call. */
  takeColumns(): FeatureColumns {
    const columns = {
      ...this.columns,
      attributeSets: `[${this.attributeSets.join()}]`,
      wkb: this.wkbWriter.takeBytes(),
    };
    this.columns = createRowColumns();
    this.attributeSets = [];
    this.attributeSetIndexes.clear();
    return columns;
  }

  private internAttributeSet(osmType: ElementType, feature: MapFeature): number {
    const { rule, shape, attributes } = feature;
    // Most features are unnamed buildings, whose rule alone determines their attributes.
    const isPlainBuilding =
      rule.layer === 'building' && osmType === 'way' && !shape.isCut && !attributes.name;
    const key = isPlainBuilding ? rule : serializeAttributeSet(osmType, feature);
    let index = this.attributeSetIndexes.get(key);
    if (index === undefined) {
      index = this.attributeSets.length;
      this.attributeSets.push(
        typeof key === 'string' ? key : serializeAttributeSet(osmType, feature),
      );
      this.attributeSetIndexes.set(key, index);
    }
    return index;
  }
}
