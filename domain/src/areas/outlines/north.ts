import type { AreaDefinitionsById } from '../area';

// prettier-ignore
export const NORTH_AREAS: AreaDefinitionsById = {
  'baie-du-mont-saint-michel': {
    kind: 'coast', fr: 'Baie du Mont-Saint-Michel', en: 'Mont-Saint-Michel Bay',
    polygon: [[-1.5, 48.52], [-1.8, 48.58], [-1.91, 48.68], [-1.6, 48.88], [-1.32, 48.7], [-1.31, 48.62]],
  },
  cotentin: {
    kind: 'countryside', fr: 'Cotentin', aliases: ['Presqu’île du Cotentin', 'Cotentin Peninsula'], departmentCodes: ['50'],
    polygon: [[-2.05, 49.78], [-1.15, 49.75], [-1.1, 49.3], [-1.3, 49.2], [-1.75, 49.18]],
  },
  'la-hague': {
    kind: 'coast', fr: 'La Hague', aliases: ['Cap de la Hague'],
    polygon: [[-2, 49.75], [-1.72, 49.71], [-1.72, 49.6], [-1.88, 49.56], [-2, 49.65]],
  },
  'cote-de-nacre': {
    kind: 'coast', fr: 'Côte de Nacre',
    polygon: [[-0.33, 49.35], [-0.21, 49.29], [-0.24, 49.24], [-0.51, 49.31], [-0.49, 49.36]],
  },
  bessin: {
    kind: 'countryside', fr: 'Bessin',
    polygon: [[-0.59, 49.14], [-0.86, 49.15], [-1.18, 49.31], [-1.06, 49.42], [-0.47, 49.36]],
  },
  'cote-fleurie': {
    kind: 'coast', fr: 'Côte Fleurie',
    polygon: [[-0.13, 49.33], [0.03, 49.39], [0.1, 49.43], [0.22, 49.45], [0.29, 49.43], [0.25, 49.39], [0.16, 49.37], [-0.09, 49.26], [-0.23, 49.25], [-0.25, 49.3]],
  },
  'pays-d-auge': {
    kind: 'countryside', fr: 'Pays d’Auge',
    polygon: [[0.32, 48.76], [0, 48.82], [-0.16, 49.3], [0.25, 49.46], [0.39, 49.2], [0.46, 49.01]],
  },
  'suisse-normande': {
    kind: 'countryside', fr: 'Suisse normande', en: 'Norman Switzerland',
    polygon: [[-0.15, 48.75], [-0.19, 48.71], [-0.53, 48.78], [-0.63, 48.84], [-0.51, 49.04], [-0.46, 49.05]],
  },
  'cote-d-albatre': {
    kind: 'coast', fr: 'Côte d’Albâtre', en: 'Alabaster Coast',
    polygon: [[0.15, 49.74], [0.57, 49.89], [1.05, 49.96], [1.34, 50.1], [1.43, 50.09], [1.42, 50.02], [1.11, 49.88], [0.62, 49.81], [0.26, 49.67], [0.15, 49.49], [0.06, 49.47], [0.02, 49.53]],
  },
  'pays-de-caux': {
    kind: 'countryside', fr: 'Pays de Caux', departmentCodes: ['76'],
    polygon: [[0.06, 49.45], [0.04, 49.47], [0.16, 49.73], [0.71, 49.9], [1.14, 49.95], [1.1, 49.67], [0.99, 49.51]],
  },
  'boucles-de-la-seine-normande': {
    kind: 'park', fr: 'Boucles de la Seine normande', aliases: ['Boucles de la Seine'],
    polygon: [[0.97, 49.32], [0.5, 49.33], [0.3, 49.43], [0.68, 49.63], [1.01, 49.45]],
  },
  'pays-de-bray': {
    kind: 'countryside', fr: 'Pays de Bray',
    polygon: [[1.64, 49.66], [2.04, 49.44], [1.95, 49.34], [1.65, 49.42], [1.26, 49.78], [1.4, 49.84]],
  },
  perche: {
    kind: 'park', fr: 'Perche', aliases: ['Le Perche', 'Parc naturel régional du Perche'],
    polygon: [[0.92, 48.14], [0.34, 48.42], [0.49, 48.66], [0.92, 48.66], [1.1, 48.58], [1.05, 48.3]],
  },
  'normandie-maine': {
    kind: 'park', fr: 'Normandie-Maine', aliases: ['Parc naturel régional Normandie-Maine'],
    polygon: [[-0.13, 48.13], [-0.91, 48.6], [-0.89, 48.64], [0.19, 48.64], [0.43, 48.52]],
  },
  vexin: {
    kind: 'park', fr: 'Vexin', aliases: ['Vexin français'],
    polygon: [[1.91, 48.98], [1.48, 49.06], [1.47, 49.07], [1.76, 49.31], [1.91, 49.29], [2.21, 49.15], [2.21, 49.05]],
  },
  'vallee-de-chevreuse': {
    kind: 'valley', fr: 'Vallée de Chevreuse', en: 'Chevreuse Valley', aliases: ['Haute Vallée de Chevreuse'],
    polygon: [[2, 48.55], [1.79, 48.63], [1.76, 48.8], [1.78, 48.81], [2.11, 48.75], [2.19, 48.68]],
  },
  'foret-de-fontainebleau': {
    kind: 'forest', fr: 'Forêt de Fontainebleau', en: 'Fontainebleau Forest', aliases: ['Massif de Fontainebleau'],
    polygon: [[2.59, 48.26], [2.47, 48.37], [2.59, 48.46], [2.71, 48.5], [2.82, 48.41], [2.72, 48.33]],
  },
  gatinais: {
    kind: 'park', fr: 'Gâtinais', aliases: ['Gâtinais français'],
    polygon: [[2.63, 48.26], [2.41, 48.26], [2.21, 48.4], [2.32, 48.51], [2.58, 48.55], [2.64, 48.45]],
  },
  brie: {
    kind: 'countryside', fr: 'Brie', departmentCodes: ['77'],
    polygon: [[3.38, 48.51], [2.74, 48.51], [2.51, 48.69], [2.85, 49.02], [3.17, 49], [3.39, 48.8]],
  },
  'oise-pays-de-france': {
    kind: 'park', fr: 'Oise-Pays de France', aliases: ['Parc naturel régional Oise-Pays de France'],
    polygon: [[2.41, 49.09], [2.3, 49.13], [2.5, 49.3], [2.62, 49.34], [2.78, 49.17], [2.72, 49.1]],
  },
  'foret-de-compiegne': {
    kind: 'forest', fr: 'Forêt de Compiègne', en: 'Compiègne Forest',
    polygon: [[2.85, 49.27], [2.76, 49.35], [2.81, 49.44], [2.96, 49.43], [3.01, 49.34]],
  },
  'baie-de-somme': {
    kind: 'coast', fr: 'Baie de Somme', en: 'Somme Bay',
    polygon: [[1.42, 50.05], [1.38, 50.08], [1.52, 50.38], [1.55, 50.38], [1.72, 50.29], [1.77, 50.17]],
  },
  'cote-d-opale': {
    kind: 'coast', fr: 'Côte d’Opale', en: 'Opal Coast',
    polygon: [[1.55, 50.52], [1.53, 50.88], [1.82, 51], [2.48, 51.13], [2.59, 51.1], [2.55, 51.03], [1.89, 50.9], [1.7, 50.82], [1.72, 50.52], [1.65, 50.36], [1.53, 50.37]],
  },
  boulonnais: {
    kind: 'countryside', fr: 'Boulonnais',
    polygon: [[1.6, 50.57], [1.55, 50.86], [1.67, 50.94], [1.9, 50.76], [1.89, 50.65]],
  },
  flandre: {
    kind: 'countryside', fr: 'Flandre', en: 'French Flanders', aliases: ['Flandres', 'Flandre française'], departmentCodes: ['59'],
    polygon: [[2.66, 50.6], [2.33, 50.7], [2.16, 50.82], [2.06, 51.01], [2.55, 51.12], [2.8, 50.73]],
  },
  avesnois: {
    kind: 'park', fr: 'Avesnois', aliases: ['Parc naturel régional de l’Avesnois'], departmentCodes: ['59'],
    polygon: [[4.16, 49.94], [3.63, 50.09], [3.55, 50.27], [3.79, 50.35], [4.23, 50.28]],
  },
  thierache: {
    kind: 'countryside', fr: 'Thiérache',
    polygon: [[4.21, 49.67], [3.73, 49.7], [3.54, 49.91], [3.77, 50.07], [4.15, 49.95]],
  },
  artois: {
    kind: 'countryside', fr: 'Artois', departmentCodes: ['62'],
    polygon: [[2.94, 50.05], [2.05, 50.19], [1.94, 50.39], [2.39, 50.71], [2.91, 50.46]],
  },
};
