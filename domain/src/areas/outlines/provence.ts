import type { AreaDefinitionsById } from '../area';

// prettier-ignore
export const PROVENCE_AREAS: AreaDefinitionsById = {
  mercantour: {
    kind: 'park', fr: 'Mercantour', aliases: ['Parc national du Mercantour', 'Mercantour National Park'],
    polygon: [[7.46, 43.84], [6.59, 44.17], [6.59, 44.38], [6.87, 44.48], [7.59, 44.14], [7.59, 43.98]],
  },
  'vallee-de-la-roya': {
    kind: 'valley', fr: 'Vallée de la Roya', en: 'Roya Valley', aliases: ['Roya'],
    polygon: [[7.47, 44.01], [7.48, 44.15], [7.58, 44.19], [7.69, 44.1], [7.54, 43.88], [7.43, 43.92]],
  },
  'vallee-de-la-vesubie': {
    kind: 'valley', fr: 'Vallée de la Vésubie', en: 'Vésubie Valley', aliases: ['Vésubie'],
    polygon: [[7.25, 43.99], [7.18, 44.07], [7.25, 44.14], [7.33, 44.16], [7.38, 43.96], [7.25, 43.89], [7.19, 43.93]],
  },
  'arriere-pays-nicois': {
    kind: 'countryside', fr: 'Arrière-pays niçois', en: 'Nice hinterland',
    polygon: [[7.23, 43.74], [7.1, 43.85], [7.23, 43.96], [7.51, 43.9], [7.44, 43.77]],
  },
  'prealpes-d-azur': {
    kind: 'park', fr: 'Préalpes d’Azur', aliases: ['Parc naturel régional des Préalpes d’Azur'],
    polygon: [[6.78, 43.62], [6.66, 43.77], [6.69, 43.87], [7.02, 43.95], [7.2, 43.86], [7.18, 43.73]],
  },
  'gorges-du-verdon': {
    kind: 'gorge', fr: 'Gorges du Verdon', en: 'Verdon Gorge', aliases: ['Grand canyon du Verdon', 'Canyon du Verdon'],
    polygon: [[6.35, 43.69], [6.21, 43.76], [6.18, 43.87], [6.55, 43.87], [6.56, 43.86], [6.47, 43.74]],
  },
  verdon: {
    kind: 'park', fr: 'Verdon', aliases: ['Parc naturel régional du Verdon'],
    polygon: [[6.23, 43.6], [5.82, 43.65], [5.77, 43.73], [5.96, 43.86], [6.53, 44], [6.62, 43.88], [6.61, 43.71]],
  },
  'plateau-de-valensole': {
    kind: 'countryside', fr: 'Plateau de Valensole', en: 'Valensole Plateau',
    polygon: [[6.19, 43.72], [5.97, 43.75], [5.93, 43.84], [6, 43.93], [6.26, 43.92]],
  },
  luberon: {
    kind: 'massif', fr: 'Luberon', aliases: ['Parc naturel régional du Luberon', 'Massif du Luberon'],
    polygon: [[5.5, 43.67], [5.19, 43.73], [4.98, 43.83], [5.09, 43.91], [5.23, 43.98], [5.39, 43.97], [5.67, 43.9], [5.83, 43.85], [5.68, 43.68]],
  },
  alpilles: {
    kind: 'massif', fr: 'Alpilles', aliases: ['Les Alpilles', 'Massif des Alpilles'],
    polygon: [[4.87, 43.66], [4.67, 43.71], [4.69, 43.81], [5.07, 43.82], [5.07, 43.67]],
  },
  camargue: {
    kind: 'park', fr: 'Camargue', aliases: ['Parc naturel régional de Camargue'],
    polygon: [[4.9, 43.32], [4.89, 43.3], [4.59, 43.31], [4.1, 43.52], [4.21, 43.7], [4.65, 43.7]],
  },
  calanques: {
    kind: 'park', fr: 'Calanques', aliases: ['Parc national des Calanques', 'Calanques de Marseille', 'Calanques National Park'],
    polygon: [[5.33, 43.24], [5.44, 43.25], [5.54, 43.24], [5.6, 43.19], [5.61, 43.15], [5.33, 43.16]],
  },
  'cote-bleue': {
    kind: 'coast', fr: 'Côte Bleue', en: 'Blue Coast',
    polygon: [[5, 43.37], [5.18, 43.37], [5.3, 43.38], [5.29, 43.31], [5, 43.3]],
  },
  'sainte-victoire': {
    kind: 'massif', fr: 'Sainte-Victoire', aliases: ['Massif de la Sainte-Victoire'],
    polygon: [[5.47, 43.49], [5.5, 43.57], [5.74, 43.57], [5.75, 43.56], [5.7, 43.5]],
  },
  'sainte-baume': {
    kind: 'massif', fr: 'Sainte-Baume', aliases: ['Massif de la Sainte-Baume'],
    polygon: [[5.69, 43.25], [5.58, 43.29], [5.69, 43.41], [5.86, 43.42], [6.02, 43.36], [6, 43.25]],
  },
  'massif-des-maures': {
    kind: 'massif', fr: 'Massif des Maures', en: 'Maures Massif', aliases: ['Maures'],
    polygon: [[6.22, 43.12], [6.11, 43.23], [6.42, 43.44], [6.66, 43.46], [6.55, 43.16]],
  },
  esterel: {
    kind: 'massif', fr: 'Estérel', aliases: ['Massif de l’Estérel'],
    polygon: [[6.77, 43.52], [6.85, 43.55], [6.94, 43.53], [6.97, 43.49], [6.87, 43.39], [6.79, 43.41], [6.78, 43.46]],
  },
  'golfe-de-saint-tropez': {
    kind: 'coast', fr: 'Golfe de Saint-Tropez', en: 'Gulf of Saint-Tropez', aliases: ['Presqu’île de Saint-Tropez'],
    polygon: [[6.48, 43.14], [6.47, 43.3], [6.65, 43.35], [6.75, 43.28], [6.69, 43.13]],
  },
  'iles-d-hyeres': {
    kind: 'island', fr: 'Îles d’Hyères', en: 'Hyères Islands', aliases: ['Îles d’Or'],
    polygon: [[6.15, 43.02], [6.3, 43.03], [6.53, 43.07], [6.53, 42.97], [6.15, 42.96]],
  },
  porquerolles: {
    kind: 'island', fr: 'Porquerolles', aliases: ['Île de Porquerolles'],
    polygon: [[6.15, 43.02], [6.27, 43.03], [6.27, 42.97], [6.15, 42.97]],
  },
  'provence-verte': {
    kind: 'countryside', fr: 'Provence verte', aliases: ['Green Provence'],
    polygon: [[6.07, 43.29], [5.72, 43.34], [5.71, 43.36], [5.99, 43.59], [6.22, 43.61], [6.23, 43.47]],
  },
  ventoux: {
    kind: 'massif', fr: 'Ventoux', aliases: ['Pays du Ventoux', 'Massif du Ventoux'],
    polygon: [[5.22, 43.98], [5.07, 44.1], [5.11, 44.25], [5.35, 44.22], [5.47, 44.14], [5.44, 44.07]],
  },
  'dentelles-de-montmirail': {
    kind: 'massif', fr: 'Dentelles de Montmirail', aliases: ['Dentelles'],
    polygon: [[5.02, 44.1], [4.98, 44.16], [5, 44.22], [5.1, 44.24], [5.13, 44.12]],
  },
  'baronnies-provencales': {
    kind: 'park', fr: 'Baronnies provençales', aliases: ['Baronnies'],
    polygon: [[5.45, 44.14], [5.15, 44.21], [5.08, 44.38], [5.37, 44.52], [5.75, 44.46], [5.89, 44.31]],
  },
  'drome-provencale': {
    kind: 'countryside', fr: 'Drôme provençale', departmentCodes: ['26'],
    polygon: [[5.51, 44.15], [5.48, 44.13], [4.82, 44.26], [4.64, 44.36], [4.71, 44.6], [5.08, 44.56], [5.4, 44.44]],
  },
  'cap-corse': {
    kind: 'countryside', fr: 'Cap Corse',
    polygon: [[9.27, 42.73], [9.28, 43.05], [9.52, 43.05], [9.52, 42.72]],
  },
  balagne: {
    kind: 'countryside', fr: 'Balagne',
    polygon: [[8.61, 42.35], [8.56, 42.39], [8.71, 42.6], [8.94, 42.69], [9.11, 42.61], [9.07, 42.5]],
  },
  castagniccia: {
    kind: 'countryside', fr: 'Castagniccia',
    polygon: [[9.41, 42.23], [9.24, 42.37], [9.26, 42.46], [9.46, 42.54], [9.53, 42.42], [9.54, 42.32]],
  },
  'alta-rocca': {
    kind: 'countryside', fr: 'Alta Rocca',
    polygon: [[9.14, 41.63], [9, 41.67], [9.03, 41.81], [9.28, 41.85], [9.3, 41.64]],
  },
  'desert-des-agriates': {
    kind: 'coast', fr: 'Désert des Agriates', en: 'Agriates Desert', aliases: ['Agriates'],
    polygon: [[9.04, 42.65], [9.08, 42.74], [9.24, 42.76], [9.28, 42.68], [9.2, 42.64]],
  },
  'golfe-de-porto': {
    kind: 'coast', fr: 'Golfe de Porto', en: 'Gulf of Porto',
    polygon: [[8.5, 42.2], [8.5, 42.41], [8.54, 42.42], [8.82, 42.26], [8.81, 42.23]],
  },
  'parc-naturel-regional-de-corse': {
    kind: 'park', fr: 'Parc naturel régional de Corse', en: 'Corsica Regional Park', aliases: ['Montagne corse'],
    polygon: [[9.15, 41.64], [8.6, 42.23], [8.61, 42.43], [9.03, 42.48], [9.32, 42.46], [9.41, 42.38], [9.33, 41.79]],
  },
};
