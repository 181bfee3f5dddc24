import {
  encodeBathingClasses,
  encodeBathingSeasons,
  formatCommuneOutlines,
} from '../factories/fact-files-factory';

const OVERPASS_ELEMENTS = [
  {
    type: 'way',
    id: 11,
    center: { lon: 5.812, lat: 45.9057 },
    tags: { amenity: 'toilets', fee: 'no' },
  },
  { type: 'node', id: 12, lon: 5.812, lat: 45.906, tags: { amenity: 'drinking_water' } },
  {
    type: 'node',
    id: 13,
    lon: 5.812,
    lat: 45.9051,
    tags: { amenity: 'toilets', access: 'customers' },
  },
];

function searchOverpassElements(parameters) {
  const [south, west, north, east] = /\[bbox:(.*?)\]/
    .exec(parameters.get('data'))[1]
    .split(',')
    .map(Number);
  const elements = OVERPASS_ELEMENTS.filter((element) => {
    const { lon, lat } = element.center ?? element;
    return lon >= west && lon <= east && lat >= south && lat <= north;
  });
  return { elements };
}

function createRefuge(id, type, state, lat) {
  return {
    geometry: { type: 'Point', coordinates: [5.812, lat] },
    properties: {
      id,
      nom: `Combe Noire ${id}`,
      lien: `https://www.refuges.info/point/${id}/`,
      type: { valeur: type },
      coord: { alt: 1200 },
      places: { valeur: id === 1 ? 6 : 0 },
      etat: { valeur: state },
    },
  };
}

/** The amenities, commune and bathing results of a beach at 5.812, 45.905, by request path. */
export const FACT_PUBLISHER_FILES = {
  '/interpreter': searchOverpassElements,
  '/bbox': () => ({
    features: [
      createRefuge(1, 'cabane non gardée', '', 45.915),
      createRefuge(2, 'cabane non gardée', 'Détruite', 45.908),
      createRefuge(3, "point d'eau", '', 45.91),
      createRefuge(4, 'sommet', '', 45.907),
    ],
  }),
  '/catalog/datasets/gares-de-voyageurs/exports/csv':
    '\uFEFFNom;Position géographique;Code(s) UIC\r\nHalte du Rhône;45.93, 5.812;87000001\r\n',
  '/communes.geojson': formatCommuneOutlines([['01010', 'Anglefort', [5.8, 45.9, 5.82, 45.92]]]),
  '/classes.csv': encodeBathingClasses([[2024, 'FR1', 2]]),
  '/seasons.csv': encodeBathingSeasons([['FR1', 'Saison balnéaire', '01/07/2024', '31/08/2024']]),
};
