import type { AreaDefinitionsById } from '../area';

// prettier-ignore
export const SOUTHWEST_AREAS: AreaDefinitionsById = {
  'pays-basque': {
    kind: 'countryside', fr: 'Pays basque', en: 'French Basque Country', aliases: ['Basque Country'],
    polygon: [[-0.77, 42.96], [-1.44, 43.04], [-1.84, 43.37], [-1.54, 43.52], [-1.12, 43.52], [-0.72, 43.2]],
  },
  'cote-basque': {
    kind: 'coast', fr: 'Côte basque', en: 'Basque Coast',
    polygon: [[-1.69, 43.42], [-1.54, 43.54], [-1.47, 43.53], [-1.48, 43.48], [-1.63, 43.36], [-1.8, 43.33], [-1.82, 43.37]],
  },
  bearn: {
    kind: 'countryside', fr: 'Béarn', departmentCodes: ['64'],
    polygon: [[-1.06, 43.51], [-0.4, 43.62], [0.03, 43.57], [0, 43.2], [-0.23, 42.78], [-0.61, 42.74], [-0.8, 42.95], [-0.75, 43.19], [-0.97, 43.35]],
  },
  'vallee-d-ossau': {
    kind: 'valley', fr: 'Vallée d’Ossau', en: 'Ossau Valley', aliases: ['Ossau'],
    polygon: [[-0.34, 42.99], [-0.33, 42.83], [-0.42, 42.77], [-0.51, 42.83], [-0.5, 43.15], [-0.38, 43.15]],
  },
  'vallee-d-aspe': {
    kind: 'valley', fr: 'Vallée d’Aspe', en: 'Aspe Valley', aliases: ['Aspe'],
    polygon: [[-0.51, 42.99], [-0.46, 42.82], [-0.54, 42.76], [-0.64, 42.82], [-0.67, 43.12], [-0.55, 43.12]],
  },
  'parc-national-des-pyrenees': {
    kind: 'park', fr: 'Parc national des Pyrénées', en: 'Pyrenees National Park',
    polygon: [[0, 42.66], [-0.57, 42.75], [-0.67, 42.94], [-0.21, 42.97], [0.07, 42.91], [0.22, 42.86], [0.23, 42.78]],
  },
  'vallees-de-gavarnie': {
    kind: 'valley', fr: 'Vallées de Gavarnie', en: 'Gavarnie Valleys', aliases: ['Pays Toy', 'Vallée de Gavarnie'],
    polygon: [[0.16, 42.68], [-0.07, 42.68], [-0.1, 42.97], [0.13, 42.94]],
  },
  'vallee-d-aure': {
    kind: 'valley', fr: 'Vallée d’Aure', en: 'Aure Valley',
    polygon: [[0.44, 42.89], [0.39, 42.77], [0.24, 42.73], [0.13, 42.76], [0.13, 42.81], [0.25, 42.86], [0.33, 43.02], [0.45, 43]],
  },
  neouvielle: {
    kind: 'massif', fr: 'Néouvielle', aliases: ['Massif du Néouvielle'],
    polygon: [[0.06, 42.88], [0.22, 42.91], [0.26, 42.83], [0.15, 42.79], [0.07, 42.81]],
  },
  luchonnais: {
    kind: 'countryside', fr: 'Luchonnais', aliases: ['Pays de Luchon'],
    polygon: [[0.74, 42.67], [0.42, 42.67], [0.43, 42.82], [0.61, 42.94], [0.65, 42.93]],
  },
  couserans: {
    kind: 'countryside', fr: 'Couserans',
    polygon: [[1.17, 42.73], [0.91, 42.83], [0.8, 42.96], [1.12, 43.06], [1.5, 43.07], [1.39, 42.74]],
  },
  'pyrenees-ariegeoises': {
    kind: 'park', fr: 'Pyrénées ariégeoises', en: 'Ariège Pyrenees', departmentCodes: ['09'],
    polygon: [[1.82, 42.53], [1.39, 42.58], [0.9, 42.83], [0.78, 42.96], [1.12, 43.07], [1.63, 43.03], [1.88, 42.92], [2.22, 42.7], [2.21, 42.67]],
  },
  'cerdagne-et-capcir': {
    kind: 'countryside', fr: 'Cerdagne et Capcir', en: 'Cerdagne and Capcir', aliases: ['Cerdagne', 'Capcir', 'Pyrénées catalanes'],
    polygon: [[2.05, 42.33], [1.9, 42.4], [1.75, 42.56], [2.15, 42.71], [2.2, 42.48]],
  },
  'massif-du-canigou': {
    kind: 'massif', fr: 'Massif du Canigou', en: 'Canigou Massif', aliases: ['Conflent', 'Canigó'],
    polygon: [[2.48, 42.37], [2.28, 42.46], [2.23, 42.57], [2.41, 42.64], [2.55, 42.68], [2.63, 42.55], [2.61, 42.45]],
  },
  'cote-vermeille': {
    kind: 'coast', fr: 'Côte Vermeille', en: 'Vermilion Coast',
    polygon: [[3.11, 42.55], [3.2, 42.46], [3.19, 42.41], [3.13, 42.42], [2.98, 42.53], [3.01, 42.58]],
  },
  corbieres: {
    kind: 'massif', fr: 'Corbières', aliases: ['Massif des Corbières'],
    polygon: [[2.49, 42.77], [2.3, 42.86], [2.33, 42.97], [2.69, 43.18], [2.96, 43.08], [3.04, 42.87], [2.76, 42.78]],
  },
  'pays-cathare': {
    kind: 'countryside', fr: 'Pays cathare', en: 'Cathar Country',
    polygon: [[2.3, 42.75], [1.81, 42.83], [1.52, 42.96], [1.92, 43.36], [2.16, 43.41], [2.77, 43.4], [3.09, 43.19], [2.76, 42.85]],
  },
  minervois: {
    kind: 'countryside', fr: 'Minervois',
    polygon: [[2.62, 43.2], [2.39, 43.27], [2.39, 43.29], [2.51, 43.35], [2.85, 43.42], [2.91, 43.32], [2.91, 43.25]],
  },
  'montagne-noire': {
    kind: 'massif', fr: 'Montagne Noire',
    polygon: [[2.38, 43.31], [2.15, 43.34], [2.01, 43.46], [2.02, 43.47], [2.37, 43.52], [2.68, 43.5], [2.69, 43.48], [2.56, 43.36]],
  },
  'haut-languedoc': {
    kind: 'park', fr: 'Haut-Languedoc', aliases: ['Parc naturel régional du Haut-Languedoc'],
    polygon: [[2.75, 43.33], [2.02, 43.43], [2.01, 43.45], [2.3, 43.66], [2.68, 43.74], [3.11, 43.79], [3.24, 43.72], [3.06, 43.48]],
  },
  sidobre: {
    kind: 'countryside', fr: 'Sidobre',
    polygon: [[2.51, 43.6], [2.5, 43.59], [2.39, 43.59], [2.28, 43.63], [2.33, 43.68], [2.43, 43.72]],
  },
  'gorges-de-l-herault': {
    kind: 'gorge', fr: 'Gorges de l’Hérault', en: 'Hérault Gorges',
    polygon: [[3.5, 43.75], [3.61, 43.83], [3.7, 43.96], [3.77, 43.94], [3.75, 43.86], [3.6, 43.72], [3.59, 43.68], [3.52, 43.67]],
  },
  lauragais: {
    kind: 'countryside', fr: 'Lauragais',
    polygon: [[2.04, 43.14], [1.58, 43.33], [1.51, 43.47], [1.75, 43.57], [2.04, 43.49], [2.17, 43.23]],
  },
  gascogne: {
    kind: 'countryside', fr: 'Gascogne', en: 'Gascony', aliases: ['Armagnac'],
    polygon: [[0.29, 43.38], [-0.33, 43.68], [-0.24, 44], [0.35, 44.19], [1.17, 43.61], [0.94, 43.43]],
  },
  'bassin-d-arcachon': {
    kind: 'coast', fr: 'Bassin d’Arcachon', en: 'Arcachon Bay',
    polygon: [[-1.3, 44.8], [-1.1, 44.8], [-0.97, 44.68], [-0.97, 44.6], [-1.18, 44.53], [-1.3, 44.53]],
  },
  'cote-d-argent': {
    kind: 'coast', fr: 'Côte d’Argent', en: 'Silver Coast',
    polygon: [[-1.04, 44.99], [-1.16, 44.19], [-1.33, 43.61], [-1.45, 43.52], [-1.53, 43.53], [-1.58, 43.58], [-1.31, 44.61], [-1.24, 45.51], [-1.12, 45.59], [-1.01, 45.51]],
  },
  'cote-landaise': {
    kind: 'coast', fr: 'Côte landaise', en: 'Landes Coast', departmentCodes: ['40'],
    polygon: [[-1.15, 44.13], [-1.34, 43.52], [-1.49, 43.45], [-1.58, 43.56], [-1.32, 44.46], [-1.18, 44.54], [-1.08, 44.44]],
  },
  medoc: {
    kind: 'countryside', fr: 'Médoc', departmentCodes: ['33'],
    polygon: [[-1.3, 44.88], [-1.2, 45.6], [-1.02, 45.58], [-0.77, 45.33], [-0.7, 45.12], [-0.58, 45.02], [-0.58, 44.92], [-0.8, 44.88]],
  },
  'entre-deux-mers': {
    kind: 'countryside', fr: 'Entre-deux-Mers',
    polygon: [[-0.23, 44.55], [-0.53, 44.78], [-0.44, 44.94], [0.1, 44.75], [0.11, 44.64], [-0.03, 44.57]],
  },
  'landes-de-gascogne': {
    kind: 'park', fr: 'Landes de Gascogne', aliases: ['Parc naturel régional des Landes de Gascogne'],
    polygon: [[-0.89, 43.96], [-1.1, 44.67], [-1.05, 44.7], [-0.61, 44.53], [-0.17, 44.3], [-0.51, 44.07]],
  },
  'perigord-noir': {
    kind: 'countryside', fr: 'Périgord noir', en: 'Black Périgord', departmentCodes: ['24'],
    polygon: [[1.07, 44.57], [1.04, 44.57], [0.86, 44.92], [0.92, 45.07], [1.16, 45.32], [1.46, 45.06], [1.5, 44.87]],
  },
  'perigord-vert': {
    kind: 'countryside', fr: 'Périgord vert', en: 'Green Périgord', departmentCodes: ['24'],
    polygon: [[0.27, 45.17], [0.29, 45.51], [0.62, 45.75], [1.03, 45.65], [1.34, 45.39], [1.08, 45.28]],
  },
  'perigord-pourpre': {
    kind: 'countryside', fr: 'Périgord pourpre', en: 'Purple Périgord', departmentCodes: ['24'],
    polygon: [[0.92, 44.58], [0.38, 44.62], [-0.05, 44.83], [0, 44.99], [0.55, 45.07], [0.89, 44.9], [0.96, 44.68]],
  },
  'perigord-blanc': {
    kind: 'countryside', fr: 'Périgord blanc', en: 'White Périgord', departmentCodes: ['24'],
    polygon: [[0.09, 44.96], [0.06, 45.02], [0.66, 45.29], [0.97, 45.33], [1, 45.31], [0.91, 45.1], [0.75, 44.98]],
  },
  'vallee-de-la-dordogne': {
    kind: 'valley', fr: 'Vallée de la Dordogne', en: 'Dordogne Valley',
    polygon: [[1.93, 44.92], [1.61, 44.76], [1.48, 44.8], [1.21, 44.7], [1, 44.78], [0.69, 44.75], [0.62, 44.8], [0.69, 44.92], [0.87, 44.98], [1.22, 44.9], [1.47, 45], [1.59, 44.96], [1.91, 45.18], [2.06, 45.11]],
  },
  'vallee-de-la-vezere': {
    kind: 'valley', fr: 'Vallée de la Vézère', en: 'Vézère Valley',
    polygon: [[1.21, 45.03], [1.07, 44.89], [0.93, 44.84], [0.82, 44.86], [0.85, 44.93], [0.97, 44.98], [1.11, 45.11], [1.32, 45.18], [1.38, 45.12]],
  },
  'vallee-du-lot': {
    kind: 'valley', fr: 'Vallée du Lot', en: 'Lot Valley',
    polygon: [[2.72, 44.48], [2.54, 44.59], [2.11, 44.52], [1.87, 44.43], [1.43, 44.39], [0.99, 44.45], [0.37, 44.25], [0.27, 44.28], [0.31, 44.35], [0.95, 44.55], [1.15, 44.56], [1.44, 44.5], [1.66, 44.52], [1.82, 44.54], [2.05, 44.62], [2.59, 44.7], [2.8, 44.57], [3, 44.52], [3.04, 44.45], [2.95, 44.42]],
  },
  'causses-du-quercy': {
    kind: 'park', fr: 'Causses du Quercy', aliases: ['Parc naturel régional des Causses du Quercy'],
    polygon: [[1.79, 44.29], [1.49, 44.3], [1.51, 44.88], [1.78, 44.88], [1.93, 44.68], [1.89, 44.48]],
  },
  quercy: {
    kind: 'countryside', fr: 'Quercy',
    polygon: [[1.04, 44.05], [0.95, 44.35], [1.43, 44.94], [1.71, 45], [1.94, 44.89], [2.1, 44.61], [1.82, 44.2], [1.56, 44.12]],
  },
  'gorges-de-l-aveyron': {
    kind: 'gorge', fr: 'Gorges de l’Aveyron', en: 'Aveyron Gorges',
    polygon: [[1.65, 44.11], [1.67, 44.14], [1.53, 44.14], [1.52, 44.2], [2.05, 44.26], [2.03, 44.1], [1.79, 44.11], [1.68, 44], [1.56, 44.06], [1.57, 44.1]],
  },
};
