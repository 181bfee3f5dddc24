import type { Amenity } from '@vadrouille/domain/amenities/amenity';

import { convertOsmAmenity, findAmenityKind } from '../amenities/convert-osm-amenity';
import type { SourceRow } from '../sources/source-row';
import { buildMultipolygon } from './geometry/build-multipolygon';
import { buildArea, buildLine, isRing } from './geometry/build-way-shape';
import { findRepresentativePosition, type Shape } from './geometry/shape';
import { createFeature } from './layers/create-feature';
import type { FeatureBatch } from './layers/feature-batch';
import {
  COASTLINE_RULE,
  findAreaRule,
  findLineRule,
  findPointRule,
  type LayerRule,
} from './layers/layer-rules';
import type { ElementType, Tags } from './pbf/osm-elements';
import type { OsmHandler } from './pbf/read-osm-file';
import { createPlaceRow } from './places/create-place-row';
import { findPlaceCategory } from './places/find-place-category';
import { createRouteRow, isHikingRoute } from './routes/create-route-row';

interface TaggedElement {
  id: number;
  tags: Tags;
}

/** Returns a handler that collects each element's map features, place and amenity. */
export function createElementHandler(
  batch: FeatureBatch,
  placeRows: SourceRow[],
  amenities: Amenity[],
): OsmHandler {
  function addFeature(
    type: ElementType,
    { id, tags }: TaggedElement,
    rule: LayerRule,
    shape: Shape | undefined,
  ): void {
    if (shape) batch.addFeature(type, id, createFeature(rule, tags, shape));
  }

  /** Adds an element's symbol, place and amenity. A clipped shape gives none: its centre is unknown. */
  function addPoints(
    type: ElementType,
    element: TaggedElement,
    buildShape: () => Shape | undefined,
  ): void {
    const rule = findPointRule(element.tags);
    const category = findPlaceCategory(element.tags);
    const amenityKind = findAmenityKind(element.tags);
    const shape = (rule ?? category ?? amenityKind) && buildShape();
    if (!shape || shape.isCut) return;
    const position = findRepresentativePosition(shape);
    // A settlement's outline repeats the name of its node.
    const isSettlementOutline =
      type !== 'node' && rule?.layer === 'place_label' && !['island', 'islet'].includes(rule.class);
    if (rule && !isSettlementOutline)
      addFeature(type, element, rule, { kind: 'point', isCut: false, position });
    if (category)
      placeRows.push(createPlaceRow(type, element.id, element.tags, category, position));
    const amenity = amenityKind && convertOsmAmenity({ type, ...element }, amenityKind, position);
    if (amenity) amenities.push(amenity);
  }

  return {
    selectRelation: ({ tags }) =>
      isHikingRoute(tags) ||
      ((tags.get('type') === 'multipolygon' || tags.get('type') === 'boundary') &&
        Boolean(
          findAreaRule(tags) ??
          findPointRule(tags) ??
          findPlaceCategory(tags) ??
          findAmenityKind(tags),
        )),

    onNode(node): void {
      addPoints('node', node, () => ({ kind: 'point', isCut: false, position: node.position }));
    },

    onWay(way, lookup): void {
      const { tags, nodeIds } = way;
      const isClosed = isRing(nodeIds);
      const areaRule = isClosed && findAreaRule(tags);
      if (areaRule) addFeature('way', way, areaRule, buildArea(nodeIds, lookup));
      const lineRule = findLineRule(tags);
      if (lineRule) addFeature('way', way, lineRule, buildLine(nodeIds, lookup));
      if (tags.get('natural') === 'coastline')
        addFeature('way', way, COASTLINE_RULE, buildLine(nodeIds, lookup));
      addPoints('way', way, () => (isClosed ? buildArea : buildLine)(nodeIds, lookup));
    },

    onRelation(relation, lookup): void {
      if (isHikingRoute(relation.tags)) {
        placeRows.push(createRouteRow(relation, lookup));
        return;
      }
      const shape = buildMultipolygon(relation, lookup);
      const areaRule = findAreaRule(relation.tags);
      if (areaRule) addFeature('relation', relation, areaRule, shape);
      addPoints('relation', relation, () => shape);
    },
  };
}
