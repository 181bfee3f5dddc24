import type { AreaDefinitionsById } from '../area';

// prettier-ignore
export const CENTRAL_MASSIF_AREAS: AreaDefinitionsById = {
  'massif-central': {
    kind: 'massif', fr: 'Massif central', aliases: ['Central Massif'],
    polygon: [[2.6, 46.37], [3.65, 46.27], [4.47, 45.91], [4.55, 45.48], [4.71, 45.24], [4.64, 44.72], [4.42, 44.6], [4.11, 44.11], [2.53, 43.3], [2.02, 43.44], [2.49, 44.03], [2, 44.34], [1.73, 45.26], [1.7, 45.74], [1.84, 46.19]],
  },
  cevennes: {
    kind: 'massif', fr: 'Cévennes', aliases: ['Parc national des Cévennes', 'Cévennes National Park'],
    polygon: [[3.71, 43.91], [3.4, 43.94], [3.39, 44.18], [3.5, 44.39], [3.73, 44.52], [4.17, 44.42], [4.12, 44.11], [3.88, 43.94]],
  },
  'gorges-du-tarn': {
    kind: 'gorge', fr: 'Gorges du Tarn', en: 'Tarn Gorges',
    polygon: [[3.28, 44.27], [3.24, 44.16], [3.17, 44.17], [3.18, 44.33], [3.3, 44.34], [3.39, 44.4], [3.57, 44.4], [3.57, 44.35], [3.43, 44.33], [3.34, 44.27]],
  },
  'gorges-de-la-jonte': {
    kind: 'gorge', fr: 'Gorges de la Jonte', en: 'Jonte Gorges',
    polygon: [[3.31, 44.23], [3.44, 44.2], [3.47, 44.17], [3.42, 44.15], [3.31, 44.17], [3.21, 44.16], [3.17, 44.19], [3.2, 44.22]],
  },
  'grands-causses': {
    kind: 'park', fr: 'Grands Causses', aliases: ['Parc naturel régional des Grands Causses', 'Causses'],
    polygon: [[2.83, 43.78], [2.85, 44.06], [3.03, 44.35], [3.34, 44.51], [3.65, 44.34], [3.56, 43.89], [3.18, 43.8]],
  },
  larzac: {
    kind: 'countryside', fr: 'Larzac', aliases: ['Causse du Larzac', 'Plateau du Larzac'],
    polygon: [[3.44, 43.76], [3.15, 43.81], [2.97, 43.97], [3.08, 44.1], [3.32, 44.05], [3.57, 43.85]],
  },
  aubrac: {
    kind: 'massif', fr: 'Aubrac', aliases: ['Plateau de l’Aubrac', 'Monts d’Aubrac'],
    polygon: [[3.19, 44.49], [2.89, 44.56], [2.79, 44.68], [2.84, 44.79], [2.99, 44.9], [3.15, 44.85], [3.35, 44.73]],
  },
  margeride: {
    kind: 'massif', fr: 'Margeride', aliases: ['Monts de la Margeride'],
    polygon: [[3.44, 44.59], [3.14, 45.02], [3.43, 45.1], [3.6, 44.98], [3.75, 44.61]],
  },
  'monts-du-cantal': {
    kind: 'massif', fr: 'Monts du Cantal', en: 'Cantal Mountains', aliases: ['Volcan du Cantal'],
    polygon: [[2.84, 44.93], [2.61, 44.95], [2.43, 45.04], [2.45, 45.15], [2.65, 45.33], [2.93, 45.12]],
  },
  'massif-du-sancy': {
    kind: 'massif', fr: 'Massif du Sancy', en: 'Sancy Massif', aliases: ['Sancy', 'Monts Dore'],
    polygon: [[2.84, 45.37], [2.64, 45.53], [2.84, 45.72], [3.04, 45.59]],
  },
  'chaine-des-puys': {
    kind: 'massif', fr: 'Chaîne des Puys', aliases: ['Monts Dôme'],
    polygon: [[3, 45.63], [2.97, 45.62], [2.87, 45.7], [2.85, 45.86], [3.01, 45.95], [3.08, 45.88]],
  },
  'volcans-d-auvergne': {
    kind: 'park', fr: 'Volcans d’Auvergne', en: 'Auvergne Volcanoes', aliases: ['Parc des volcans', 'Parc naturel régional des Volcans d’Auvergne'],
    polygon: [[2.86, 45.87], [3.07, 45.9], [3.09, 45.89], [3.01, 45.66], [3.17, 45.4], [2.97, 45.22], [2.94, 45.09], [2.83, 44.94], [2.6, 44.95], [2.45, 45.14]],
  },
  'livradois-forez': {
    kind: 'park', fr: 'Livradois-Forez', aliases: ['Livradois', 'Monts du Forez'],
    polygon: [[3.72, 45.15], [3.32, 45.54], [3.28, 45.74], [3.53, 45.9], [3.8, 45.85], [3.9, 45.72], [3.97, 45.53], [3.9, 45.32]],
  },
  velay: {
    kind: 'countryside', fr: 'Velay', departmentCodes: ['43'],
    polygon: [[3.86, 44.69], [3.6, 44.98], [3.64, 45.22], [3.81, 45.39], [4.22, 45.34], [4.38, 45.11], [4.22, 44.87]],
  },
  'gorges-de-l-allier': {
    kind: 'gorge', fr: 'Gorges de l’Allier', en: 'Allier Gorges', aliases: ['Haut-Allier'],
    polygon: [[3.69, 44.82], [3.59, 44.94], [3.34, 45.13], [3.36, 45.3], [3.45, 45.3], [3.47, 45.17], [3.7, 44.99], [3.91, 44.75], [3.89, 44.69], [3.8, 44.7]],
  },
  pilat: {
    kind: 'massif', fr: 'Pilat', aliases: ['Massif du Pilat', 'Parc naturel régional du Pilat'],
    polygon: [[4.36, 45.25], [4.35, 45.26], [4.41, 45.4], [4.64, 45.51], [4.81, 45.48], [4.76, 45.37], [4.57, 45.27]],
  },
  'monts-d-ardeche': {
    kind: 'park', fr: 'Monts d’Ardèche', en: 'Ardèche Mountains', aliases: ['Montagne ardéchoise'],
    polygon: [[4.14, 44.35], [4.11, 44.36], [3.92, 44.6], [4.02, 44.84], [4.12, 44.93], [4.39, 45.05], [4.61, 45.02], [4.7, 44.89]],
  },
  'gorges-de-l-ardeche': {
    kind: 'gorge', fr: 'Gorges de l’Ardèche', en: 'Ardèche Gorges',
    polygon: [[4.5, 44.39], [4.6, 44.33], [4.6, 44.28], [4.53, 44.28], [4.34, 44.4], [4.39, 44.44]],
  },
  'gorges-du-gardon': {
    kind: 'gorge', fr: 'Gorges du Gardon', en: 'Gardon Gorges',
    polygon: [[4.37, 43.96], [4.47, 43.98], [4.57, 43.97], [4.6, 43.93], [4.56, 43.91], [4.48, 43.93], [4.39, 43.9], [4.27, 43.91], [4.27, 43.95]],
  },
  beaujolais: {
    kind: 'countryside', fr: 'Beaujolais',
    polygon: [[4.67, 45.85], [4.39, 45.88], [4.49, 46.24], [4.74, 46.26], [4.79, 46.11], [4.76, 45.98]],
  },
  'monts-du-lyonnais': {
    kind: 'massif', fr: 'Monts du Lyonnais',
    polygon: [[4.61, 45.57], [4.34, 45.62], [4.44, 45.82], [4.64, 45.82], [4.68, 45.68]],
  },
  'plateau-de-millevaches': {
    kind: 'park', fr: 'Plateau de Millevaches', en: 'Millevaches Plateau', aliases: ['Montagne limousine'],
    polygon: [[1.87, 45.41], [1.75, 45.52], [1.69, 45.75], [1.89, 45.87], [2.21, 45.93], [2.32, 45.7], [2.18, 45.51]],
  },
  'perigord-limousin': {
    kind: 'park', fr: 'Périgord-Limousin', aliases: ['Parc naturel régional Périgord-Limousin'],
    polygon: [[0.4, 45.41], [0.38, 45.43], [0.56, 45.67], [0.81, 45.87], [1.14, 45.73], [1.17, 45.58], [1.1, 45.46]],
  },
  combrailles: {
    kind: 'countryside', fr: 'Combrailles',
    polygon: [[2.42, 45.76], [2.44, 46.21], [2.86, 46.2], [2.95, 46.12], [3, 45.96], [2.88, 45.8]],
  },
  'vallee-de-la-creuse': {
    kind: 'valley', fr: 'Vallée de la Creuse', en: 'Creuse Valley', aliases: ['Vallée des peintres'],
    polygon: [[1.65, 46.34], [1.56, 46.35], [1.54, 46.5], [1.35, 46.62], [1.4, 46.68], [1.57, 46.62], [1.66, 46.53], [1.68, 46.43], [1.91, 46.3], [1.91, 46.24], [1.82, 46.23]],
  },
};
