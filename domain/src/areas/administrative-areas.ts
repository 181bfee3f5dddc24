import { listDepartments } from '../places/departments';
import { TRAVEL_REGION_EXTENTS } from '../places/travel-regions';
import { splitSearchWords } from '../search/normalize-search-text';
import type { AreaDefinition, AreaDefinitionsById } from './area';

type OtherNames = Pick<AreaDefinition, 'en' | 'aliases'>;

const OTHER_NAMES_BY_NAME: Record<string, OtherNames> = {
  'Auvergne-Rhône-Alpes': { aliases: ['AURA'] },
  'Bourgogne-Franche-Comté': { aliases: ['Burgundy-Franche-Comté'] },
  Bretagne: { en: 'Brittany', aliases: ['Breizh'] },
  'Centre-Val de Loire': { aliases: ['Région Centre'] },
  Corse: { en: 'Corsica', aliases: ['Île de Beauté'] },
  'Île-de-France': { aliases: ['IDF', 'Région parisienne', 'Paris region'] },
  Normandie: { en: 'Normandy' },
  Occitanie: { aliases: ['Occitania'] },
  "Provence-Alpes-Côte d'Azur": { aliases: ['PACA', 'Région Sud'] },
  'Pyrénées-Orientales': { aliases: ['Pays catalan'] },
};

// prettier-ignore
const PROVINCES: AreaDefinitionsById = {
  alsace: { kind: 'province', fr: 'Alsace', ...TRAVEL_REGION_EXTENTS.alsace },
  auvergne: { kind: 'province', fr: 'Auvergne', ...TRAVEL_REGION_EXTENTS.auvergne },
  provence: { kind: 'province', fr: 'Provence', ...TRAVEL_REGION_EXTENTS.provence },
  aquitaine: { kind: 'province', fr: 'Aquitaine', departmentCodes: ['24', '33', '40', '47', '64'] },
  'basse-normandie': { kind: 'province', fr: 'Basse-Normandie', en: 'Lower Normandy', departmentCodes: ['14', '50', '61'] },
  anjou: { kind: 'province', fr: 'Anjou', departmentCodes: ['49'] },
  bourbonnais: { kind: 'province', fr: 'Bourbonnais', departmentCodes: ['03'] },
  gevaudan: { kind: 'province', fr: 'Gévaudan', departmentCodes: ['48'] },
  nivernais: { kind: 'province', fr: 'Nivernais', departmentCodes: ['58'] },
  perigord: { kind: 'province', fr: 'Périgord', departmentCodes: ['24'] },
  rouergue: { kind: 'province', fr: 'Rouergue', departmentCodes: ['12'] },
  touraine: { kind: 'province', fr: 'Touraine', departmentCodes: ['37'] },
  berry: { kind: 'province', fr: 'Berry', departmentCodes: ['18', '36'] },
  bourgogne: { kind: 'province', fr: 'Bourgogne', en: 'Burgundy', departmentCodes: ['21', '58', '71', '89'] },
  'champagne-ardenne': { kind: 'province', fr: 'Champagne-Ardenne', departmentCodes: ['08', '10', '51', '52'] },
  champagne: { kind: 'province', fr: 'Champagne', departmentCodes: ['10', '51', '52'] },
  charentes: { kind: 'province', fr: 'Pays des Charentes', en: 'The Charentes', departmentCodes: ['16', '17'] },
  dauphine: { kind: 'province', fr: 'Dauphiné', departmentCodes: ['05', '26', '38'] },
  'franche-comte': { kind: 'province', fr: 'Franche-Comté', departmentCodes: ['25', '39', '70', '90'] },
  'haute-normandie': { kind: 'province', fr: 'Haute-Normandie', en: 'Upper Normandy', departmentCodes: ['27', '76'] },
  languedoc: { kind: 'province', fr: 'Languedoc', departmentCodes: ['11', '30', '34', '48'] },
  'languedoc-roussillon': { kind: 'province', fr: 'Languedoc-Roussillon', departmentCodes: ['11', '30', '34', '48', '66'] },
  limousin: { kind: 'province', fr: 'Limousin', departmentCodes: ['19', '23', '87'] },
  lorraine: { kind: 'province', fr: 'Lorraine', departmentCodes: ['54', '55', '57', '88'] },
  'midi-pyrenees': { kind: 'province', fr: 'Midi-Pyrénées', departmentCodes: ['09', '12', '31', '32', '46', '65', '81', '82'] },
  'nord-pas-de-calais': { kind: 'province', fr: 'Nord-Pas-de-Calais', departmentCodes: ['59', '62'] },
  'pays-de-savoie': { kind: 'province', fr: 'Pays de Savoie', en: 'Savoy', aliases: ['Savoie Mont Blanc'], departmentCodes: ['73', '74'] },
  picardie: { kind: 'province', fr: 'Picardie', en: 'Picardy', departmentCodes: ['02', '60', '80'] },
  poitou: { kind: 'province', fr: 'Poitou', departmentCodes: ['79', '85', '86'] },
  'poitou-charentes': { kind: 'province', fr: 'Poitou-Charentes', departmentCodes: ['16', '17', '79', '86'] },
  'rhone-alpes': { kind: 'province', fr: 'Rhône-Alpes', departmentCodes: ['01', '07', '26', '38', '42', '69', '73', '74'] },
};

function defineRegionsAndDepartments(): AreaDefinitionsById {
  const definitions: AreaDefinitionsById = {};
  const addCode = (kind: AreaDefinition['kind'], name: string, code: string): void => {
    const id = splitSearchWords(name).join('-');
    const departmentCodes = [...(definitions[id]?.departmentCodes ?? []), code];
    const fr = name.replace("'", '’');
    definitions[id] = { kind, fr, ...OTHER_NAMES_BY_NAME[name], departmentCodes };
  };
  for (const { code, name, region } of listDepartments()) {
    addCode('region', region, code);
    addCode('department', name, code);
  }
  return definitions;
}

export const ADMINISTRATIVE_AREAS: AreaDefinitionsById = {
  ...defineRegionsAndDepartments(),
  ...PROVINCES,
};
