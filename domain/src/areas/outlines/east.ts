import type { AreaDefinitionsById } from '../area';

// prettier-ignore
export const EAST_AREAS: AreaDefinitionsById = {
  'massif-des-vosges': {
    kind: 'massif', fr: 'Massif des Vosges', en: 'Vosges Mountains', aliases: ['Montagnes des Vosges'],
    polygon: [[6.82, 47.72], [6.42, 47.96], [6.87, 48.51], [7.08, 48.65], [7.37, 48.77], [7.45, 48.46], [7.22, 47.91], [7.12, 47.79]],
  },
  'ballons-des-vosges': {
    kind: 'park', fr: 'Ballons des Vosges', aliases: ['Hautes-Vosges', 'Parc naturel régional des Ballons des Vosges'],
    polygon: [[6.61, 47.67], [6.43, 47.93], [7.18, 48.28], [7.37, 48.21], [7.24, 47.91], [7.13, 47.79]],
  },
  'vosges-du-nord': {
    kind: 'park', fr: 'Vosges du Nord', en: 'Northern Vosges',
    polygon: [[7.27, 48.77], [7.13, 48.94], [7.33, 49.16], [8.02, 49.06], [8.03, 49.03], [7.42, 48.79]],
  },
  'route-des-vins-d-alsace': {
    kind: 'countryside', fr: 'Route des vins d’Alsace', en: 'Alsace Wine Route', aliases: ['Vignoble alsacien'],
    polygon: [[7.55, 48.46], [7.49, 48.31], [7.39, 48.18], [7.39, 48.07], [7.16, 47.78], [7.07, 47.77], [7.05, 47.83], [7.25, 48.09], [7.25, 48.21], [7.36, 48.34], [7.41, 48.47], [7.43, 48.63], [7.5, 48.67], [7.56, 48.62]],
  },
  'vallee-de-munster': {
    kind: 'valley', fr: 'Vallée de Munster', en: 'Munster Valley',
    polygon: [[7.08, 47.96], [6.98, 47.97], [6.98, 48.06], [7.09, 48.1], [7.27, 48.08], [7.28, 48.04]],
  },
  'vallee-de-la-bruche': {
    kind: 'valley', fr: 'Vallée de la Bruche', en: 'Bruche Valley',
    polygon: [[7.16, 48.52], [7.44, 48.59], [7.54, 48.55], [7.52, 48.51], [7.28, 48.44], [7.18, 48.32], [7.07, 48.3], [7.04, 48.38]],
  },
  sundgau: {
    kind: 'countryside', fr: 'Sundgau', departmentCodes: ['68'],
    polygon: [[7.22, 47.37], [7.1, 47.48], [7.04, 47.66], [7.28, 47.73], [7.5, 47.58], [7.57, 47.47]],
  },
  'plateau-des-mille-etangs': {
    kind: 'countryside', fr: 'Plateau des Mille Étangs', en: 'Thousand Ponds Plateau', aliases: ['Mille Étangs'],
    polygon: [[6.58, 47.71], [6.55, 47.72], [6.52, 47.85], [6.63, 47.94], [6.66, 47.94], [6.73, 47.81]],
  },
  'haut-jura': {
    kind: 'park', fr: 'Haut-Jura', aliases: ['Parc naturel régional du Haut-Jura'],
    polygon: [[5.88, 46.18], [5.75, 46.19], [5.6, 46.31], [5.68, 46.45], [6, 46.67], [6.21, 46.76], [6.26, 46.74], [6.1, 46.31]],
  },
  'haut-doubs': {
    kind: 'countryside', fr: 'Haut-Doubs', departmentCodes: ['25'],
    polygon: [[6.15, 46.64], [6.03, 46.98], [6.84, 47.33], [6.92, 47.28], [6.44, 46.72]],
  },
  'vallee-de-la-loue': {
    kind: 'valley', fr: 'Vallée de la Loue', en: 'Loue Valley',
    polygon: [[6.2, 47.01], [6.13, 47.05], [6.05, 47.04], [5.96, 47.08], [5.78, 46.99], [5.71, 47.03], [5.96, 47.2], [6.07, 47.14], [6.16, 47.16], [6.3, 47.08], [6.36, 46.99], [6.28, 46.95]],
  },
  'pays-des-lacs-du-jura': {
    kind: 'countryside', fr: 'Pays des lacs du Jura', en: 'Jura Lake District', aliases: ['Lacs du Jura', 'Région des lacs'],
    polygon: [[5.74, 46.38], [5.54, 46.52], [5.77, 46.73], [5.97, 46.65]],
  },
  morvan: {
    kind: 'massif', fr: 'Morvan', aliases: ['Parc naturel régional du Morvan'],
    polygon: [[3.8, 46.87], [3.7, 47.49], [3.92, 47.52], [4.27, 47.29], [4.34, 46.93]],
  },
  'cote-de-beaune-et-de-nuits': {
    kind: 'countryside', fr: 'Côte de Beaune et de Nuits', en: 'Burgundy Wine Route', aliases: ['Côte de Beaune', 'Côte de Nuits', 'Route des grands crus'],
    polygon: [[5.01, 47.12], [4.75, 46.88], [4.65, 46.88], [4.65, 46.94], [4.89, 47.16], [4.92, 47.28], [5, 47.31], [5.05, 47.26]],
  },
  maconnais: {
    kind: 'countryside', fr: 'Mâconnais',
    polygon: [[4.7, 46.23], [4.61, 46.43], [4.64, 46.58], [4.95, 46.61], [4.87, 46.29]],
  },
  'charolais-brionnais': {
    kind: 'countryside', fr: 'Charolais-Brionnais', aliases: ['Charolais', 'Brionnais'],
    polygon: [[4.04, 46.17], [3.92, 46.5], [4.24, 46.62], [4.5, 46.5], [4.38, 46.17]],
  },
  auxois: {
    kind: 'countryside', fr: 'Auxois',
    polygon: [[4.66, 47.17], [4.27, 47.36], [4.1, 47.51], [4.33, 47.67], [4.57, 47.54], [4.77, 47.31]],
  },
  puisaye: {
    kind: 'countryside', fr: 'Puisaye', aliases: ['Puisaye-Forterre'],
    polygon: [[3.04, 47.49], [2.82, 47.76], [3.1, 47.94], [3.34, 47.76], [3.49, 47.53]],
  },
  bresse: {
    kind: 'countryside', fr: 'Bresse',
    polygon: [[5.26, 46.17], [4.95, 46.19], [4.88, 46.43], [5.01, 46.84], [5.27, 46.93], [5.44, 46.49]],
  },
  'parc-national-de-forets': {
    kind: 'park', fr: 'Parc national de forêts', en: 'Forests National Park',
    polygon: [[4.69, 47.62], [4.49, 47.87], [4.94, 48.1], [5.07, 47.97], [5.13, 47.79], [5.09, 47.62]],
  },
  'foret-d-orient': {
    kind: 'park', fr: 'Forêt d’Orient', aliases: ['Parc naturel régional de la Forêt d’Orient'],
    polygon: [[4.47, 48.2], [4.2, 48.23], [4.29, 48.39], [4.56, 48.43], [4.69, 48.25]],
  },
  'cote-des-bar': {
    kind: 'countryside', fr: 'Côte des Bar',
    polygon: [[4.52, 47.94], [4.31, 47.96], [4.32, 48.13], [4.73, 48.28], [4.77, 48.26], [4.72, 48.12]],
  },
  'montagne-de-reims': {
    kind: 'park', fr: 'Montagne de Reims', aliases: ['Parc naturel régional de la Montagne de Reims'],
    polygon: [[4.21, 49.05], [3.71, 49.08], [3.7, 49.1], [3.93, 49.23], [4.18, 49.18], [4.23, 49.11]],
  },
  argonne: {
    kind: 'forest', fr: 'Argonne', aliases: ['Forêt d’Argonne'],
    polygon: [[5.11, 48.99], [4.84, 49.07], [4.81, 49.37], [4.84, 49.39], [5.19, 49.29]],
  },
  'massif-ardennais': {
    kind: 'massif', fr: 'Massif ardennais', en: 'French Ardennes', aliases: ['Ardenne', 'Parc naturel régional des Ardennes'], departmentCodes: ['08'],
    polygon: [[4.78, 49.75], [4.17, 49.87], [4.16, 49.92], [4.85, 50.21], [4.91, 50.2], [4.93, 49.87]],
  },
  'parc-naturel-regional-de-lorraine': {
    kind: 'park', fr: 'Parc naturel régional de Lorraine', en: 'Lorraine Regional Park', aliases: ['Côtes de Meuse'],
    polygon: [[5.84, 48.68], [5.73, 48.72], [5.45, 48.97], [5.57, 49.14], [6.05, 49.08], [6.13, 48.83]],
  },
};
