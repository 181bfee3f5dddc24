import type { AreaDefinitionsById } from '../area';

// prettier-ignore
export const WEST_AREAS: AreaDefinitionsById = {
  'cote-de-granit-rose': {
    kind: 'coast', fr: 'Côte de Granit rose', en: 'Pink Granite Coast',
    polygon: [[-3.64, 48.75], [-3.62, 48.86], [-3.45, 48.92], [-3.33, 48.85], [-3.38, 48.78], [-3.52, 48.75]],
  },
  'cote-d-emeraude': {
    kind: 'coast', fr: 'Côte d’Émeraude', en: 'Emerald Coast',
    polygon: [[-2.43, 48.62], [-2.35, 48.71], [-1.82, 48.73], [-1.82, 48.64], [-2, 48.59], [-2.25, 48.57]],
  },
  'cote-de-goelo': {
    kind: 'coast', fr: 'Côte de Goëlo', en: 'Goëlo Coast', aliases: ['Goëlo'],
    polygon: [[-2.97, 48.79], [-2.78, 48.64], [-2.78, 48.57], [-2.87, 48.57], [-3.12, 48.77], [-3.06, 48.84], [-3, 48.84]],
  },
  'cote-des-legendes': {
    kind: 'coast', fr: 'Côte des Légendes', en: 'Coast of Legends', aliases: ['Pays des Abers', 'Abers'],
    polygon: [[-4.7, 48.59], [-4.37, 48.7], [-4.23, 48.65], [-4.27, 48.58], [-4.36, 48.59], [-4.79, 48.46], [-4.84, 48.53]],
  },
  'baie-de-morlaix': {
    kind: 'coast', fr: 'Baie de Morlaix', en: 'Morlaix Bay',
    polygon: [[-3.83, 48.53], [-4.04, 48.67], [-4.03, 48.76], [-3.58, 48.72], [-3.57, 48.69]],
  },
  'presqu-ile-de-crozon': {
    kind: 'coast', fr: 'Presqu’île de Crozon', en: 'Crozon Peninsula',
    polygon: [[-4.66, 48.28], [-4.56, 48.345], [-4.26, 48.31], [-4.25, 48.24], [-4.33, 48.19], [-4.58, 48.15]],
  },
  'cap-sizun': {
    kind: 'coast', fr: 'Cap Sizun',
    polygon: [[-4.78, 48.02], [-4.73, 48.09], [-4.42, 48.12], [-4.42, 48.03], [-4.5, 47.97]],
  },
  'pays-bigouden': {
    kind: 'countryside', fr: 'Pays bigouden',
    polygon: [[-4.37, 47.77], [-4.49, 48.01], [-4.24, 48.02], [-4.1, 47.9], [-4.12, 47.8]],
  },
  cornouaille: {
    kind: 'countryside', fr: 'Cornouaille', departmentCodes: ['29'],
    polygon: [[-4.9, 48.06], [-4.3, 48.17], [-3.65, 48.17], [-3.4, 47.95], [-3.5, 47.68], [-4.45, 47.68]],
  },
  'monts-d-arree': {
    kind: 'massif', fr: 'Monts d’Arrée',
    polygon: [[-3.95, 48.26], [-4.23, 48.3], [-4.24, 48.32], [-4.11, 48.44], [-3.9, 48.48], [-3.62, 48.47], [-3.6, 48.45], [-3.71, 48.34]],
  },
  armorique: {
    kind: 'park', fr: 'Armorique', aliases: ['Parc naturel régional d’Armorique'],
    polygon: [[-4.65, 48.29], [-4.2, 48.32], [-4.1, 48.43], [-3.56, 48.55], [-3.53, 48.53], [-3.72, 48.35], [-4.08, 48.17], [-4.35, 48.2], [-4.57, 48.15]],
  },
  'golfe-du-morbihan': {
    kind: 'coast', fr: 'Golfe du Morbihan', en: 'Gulf of Morbihan',
    polygon: [[-2.84, 47.47], [-2.98, 47.55], [-3.02, 47.7], [-2.75, 47.68], [-2.6, 47.65], [-2.74, 47.51]],
  },
  'presqu-ile-de-quiberon': {
    kind: 'coast', fr: 'Presqu’île de Quiberon', en: 'Quiberon Peninsula',
    polygon: [[-3.18, 47.58], [-3.11, 47.58], [-3.05, 47.46], [-3.17, 47.46]],
  },
  'presqu-ile-de-rhuys': {
    kind: 'coast', fr: 'Presqu’île de Rhuys', en: 'Rhuys Peninsula', aliases: ['Rhuys'],
    polygon: [[-2.925, 47.545], [-2.88, 47.558], [-2.7, 47.58], [-2.6, 47.53], [-2.68, 47.47], [-2.87, 47.47]],
  },
  broceliande: {
    kind: 'forest', fr: 'Brocéliande', aliases: ['Forêt de Brocéliande', 'Forêt de Paimpont'],
    polygon: [[-2.32, 47.92], [-2.34, 47.93], [-2.33, 48.02], [-2.23, 48.09], [-2.07, 48.13], [-2.06, 48.12], [-2.06, 47.98]],
  },
  'belle-ile-en-mer': {
    kind: 'island', fr: 'Belle-Île-en-Mer', aliases: ['Belle-Île'],
    polygon: [[-3.3, 47.41], [-3.18, 47.4], [-3.03, 47.32], [-3.06, 47.26], [-3.28, 47.28]],
  },
  'ile-de-groix': {
    kind: 'island', fr: 'Île de Groix', en: 'Groix Island',
    polygon: [[-3.54, 47.67], [-3.39, 47.66], [-3.39, 47.6], [-3.54, 47.61]],
  },
  'ile-d-ouessant': {
    kind: 'island', fr: 'Île d’Ouessant', en: 'Ushant', aliases: ['Ouessant'],
    polygon: [[-5.17, 48.5], [-5.01, 48.5], [-5.01, 48.42], [-5.17, 48.42]],
  },
  'ile-de-brehat': {
    kind: 'island', fr: 'Île de Bréhat', en: 'Bréhat Island', aliases: ['Bréhat'],
    polygon: [[-3.04, 48.88], [-2.96, 48.88], [-2.96, 48.83], [-3.03, 48.83]],
  },
  'ile-d-yeu': {
    kind: 'island', fr: 'Île d’Yeu', en: 'Yeu Island', aliases: ['Yeu'],
    polygon: [[-2.42, 46.75], [-2.26, 46.75], [-2.26, 46.67], [-2.42, 46.67]],
  },
  'ile-de-noirmoutier': {
    kind: 'island', fr: 'Île de Noirmoutier', en: 'Noirmoutier Island', aliases: ['Noirmoutier'],
    polygon: [[-2.33, 47.05], [-2.19, 47.04], [-2.135, 46.93], [-2.145, 46.893], [-2.2, 46.89], [-2.33, 46.98]],
  },
  'ile-de-re': {
    kind: 'island', fr: 'Île de Ré', en: 'Ré Island',
    polygon: [[-1.6, 46.27], [-1.46, 46.27], [-1.255, 46.18], [-1.255, 46.13], [-1.4, 46.13], [-1.6, 46.21]],
  },
  'ile-d-oleron': {
    kind: 'island', fr: 'Île d’Oléron', en: 'Oléron Island', aliases: ['Oléron'],
    polygon: [[-1.44, 46.07], [-1.35, 46.06], [-1.21, 45.99], [-1.17, 45.88], [-1.195, 45.82], [-1.23, 45.795], [-1.29, 45.8], [-1.43, 45.97]],
  },
  'cote-de-beaute': {
    kind: 'coast', fr: 'Côte de Beauté', aliases: ['Pays royannais'],
    polygon: [[-1.13, 45.72], [-0.87, 45.57], [-0.86, 45.51], [-0.94, 45.5], [-1.23, 45.66], [-1.27, 45.78], [-1.18, 45.8]],
  },
  'cote-de-lumiere': {
    kind: 'coast', fr: 'Côte de Lumière', aliases: ['Côte vendéenne', 'Vendée coast'],
    polygon: [[-1.99, 46.82], [-1.73, 46.54], [-1.41, 46.4], [-1.24, 46.37], [-1.26, 46.29], [-1.47, 46.29], [-1.84, 46.46], [-2.13, 46.76], [-2.19, 46.9], [-2.09, 46.93]],
  },
  'cote-de-jade': {
    kind: 'coast', fr: 'Côte de Jade', en: 'Jade Coast',
    polygon: [[-2.09, 47.17], [-2.11, 47.15], [-1.95, 47.07], [-1.99, 47.03], [-2.12, 47.08], [-2.28, 47.1], [-2.29, 47.12], [-2.21, 47.19], [-2.21, 47.27], [-2.18, 47.28], [-2.11, 47.25]],
  },
  'presqu-ile-guerandaise': {
    kind: 'coast', fr: 'Presqu’île guérandaise', en: 'Guérande Peninsula', aliases: ['Côte d’Amour', 'Presqu’île de Guérande'],
    polygon: [[-2.28, 47.25], [-2.31, 47.23], [-2.55, 47.27], [-2.59, 47.4], [-2.44, 47.43]],
  },
  briere: {
    kind: 'park', fr: 'Brière', aliases: ['Parc naturel régional de Brière', 'Grande Brière'],
    polygon: [[-2.33, 47.28], [-2.36, 47.47], [-2.16, 47.47], [-2.14, 47.33]],
  },
  'marais-poitevin': {
    kind: 'park', fr: 'Marais poitevin', en: 'Poitevin Marsh', aliases: ['Venise verte'],
    polygon: [[-0.65, 46.17], [-1.13, 46.22], [-1.36, 46.33], [-1.18, 46.48], [-0.57, 46.39], [-0.5, 46.31]],
  },
  saintonge: {
    kind: 'countryside', fr: 'Saintonge', departmentCodes: ['17'],
    polygon: [[-0.57, 45.3], [-1.1, 45.6], [-1.2, 45.86], [-0.3, 46.09], [-0.24, 45.87], [-0.36, 45.42]],
  },
  'bocage-vendeen': {
    kind: 'countryside', fr: 'Bocage vendéen', en: 'Vendée Bocage', departmentCodes: ['85'],
    polygon: [[-0.71, 46.51], [-1.3, 46.74], [-1.39, 47.02], [-0.9, 47.05], [-0.66, 46.65]],
  },
  'loire-anjou-touraine': {
    kind: 'park', fr: 'Loire-Anjou-Touraine', aliases: ['Parc naturel régional Loire-Anjou-Touraine'],
    polygon: [[0.33, 46.99], [-0.27, 47.1], [-0.43, 47.42], [-0.22, 47.47], [0.54, 47.36], [0.67, 47.1]],
  },
  'vallee-du-loir': {
    kind: 'valley', fr: 'Vallée du Loir', en: 'Loir Valley',
    polygon: [[1.12, 47.75], [0.16, 47.59], [-0.08, 47.64], [-0.28, 47.63], [-0.31, 47.66], [-0.25, 47.72], [-0.07, 47.75], [0.16, 47.7], [1.01, 47.84], [1.27, 48.1], [1.38, 48.12], [1.41, 48.04]],
  },
  sologne: {
    kind: 'countryside', fr: 'Sologne',
    polygon: [[2.28, 47.28], [1.73, 47.33], [1.4, 47.49], [1.47, 47.64], [1.94, 47.75], [2.4, 47.67], [2.5, 47.48]],
  },
  brenne: {
    kind: 'park', fr: 'Brenne', aliases: ['Parc naturel régional de la Brenne'],
    polygon: [[1.34, 46.39], [0.91, 46.58], [0.9, 46.74], [1.04, 46.88], [1.29, 46.91], [1.47, 46.75]],
  },
  sancerrois: {
    kind: 'countryside', fr: 'Sancerrois',
    polygon: [[2.45, 47.2], [2.44, 47.21], [2.49, 47.32], [2.67, 47.43], [2.83, 47.39], [2.88, 47.33], [2.78, 47.23]],
  },
  'alpes-mancelles': {
    kind: 'massif', fr: 'Alpes mancelles',
    polygon: [[0.1, 48.26], [0.05, 48.23], [-0.16, 48.3], [-0.15, 48.44], [-0.12, 48.45], [-0.01, 48.41]],
  },
};
