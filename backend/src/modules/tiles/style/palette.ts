/** The app's cream, deep green and sand, kept pale so that pins and routes stand out. */
export const COLORS = {
  land: '#F4F0E4',
  foreignLand: '#E6E3DA',
  border: '#8E7A92',
  water: '#B4D6E6',
  waterLine: '#7DB3CF',
  waterText: '#1D5C8C',
  contour: '#A9793F',
  contourText: '#8A5A22',
  rock: '#77705F',
  building: '#D6C9B6',
  buildingOutline: '#BFB09A',
  landmarkBuilding: '#A08E76',
  railway: '#85827A',
  motorway: '#E5A96A',
  motorwayCasing: '#B07A3E',
  primaryRoad: '#F3CE93',
  primaryRoadCasing: '#C0985C',
  secondaryRoad: '#FBEDB9',
  secondaryRoadCasing: '#BDA76E',
  minorRoad: '#FFFFFF',
  minorRoadCasing: '#BDB4A1',
  track: '#8A5A22',
  path: '#B3342B',
  alpinePath: '#4B2E83',
  footway: '#B5776A',
  cycleway: '#3D8570',
  parking: '#5B88AD',
  text: '#1D211E',
  secondaryText: '#57544C',
  natureText: '#27594A',
  // The dark palette takes the pale edges of grey or green text for hillshade, so these are warm.
  hamletText: '#603A30',
  hutText: '#6B2A55',
  summitText: '#5E3D17',
  halo: '#FAF7F1',
} as const;

/** Keys are space-separated classes of `osm_land_cover`. */
export const LAND_COVER_COLORS = {
  forest: '#C2D9B2',
  scrub: '#D5E1BC',
  heath: '#E0E2C0',
  grass: '#E2EBCB',
  park: '#D3E6C1',
  'pitch cemetery': '#C8DDC3',
  farmland: '#F2EDD7',
  orchard: '#DCE6BF',
  vineyard: '#E6E3C2',
  wetland: '#CDE2D6',
  'rock scree quarry': '#E2DDD3',
  glacier: '#EAF5F9',
  residential: '#EBE3D6',
  'industrial parking': '#E5DFDA',
  pedestrian: '#FAF7F1',
};

/** Land cover that is also drawn below the high-water line. */
export const FORESHORE_COLORS = { 'beach sand': '#F5E5B8', mud: '#C3D9DF' };

export const SHADOW_RGB = [44, 62, 58] as const;
export const HIGHLIGHT_RGB = [255, 253, 244] as const;
