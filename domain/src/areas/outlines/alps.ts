import type { AreaDefinitionsById } from '../area';

// prettier-ignore
export const ALPS_AREAS: AreaDefinitionsById = {
  chartreuse: {
    kind: 'massif', fr: 'Chartreuse', aliases: ['Massif de la Chartreuse', 'Parc naturel régional de Chartreuse'],
    polygon: [[5.77, 45.2], [5.61, 45.29], [5.73, 45.45], [5.86, 45.56], [5.97, 45.52], [6.01, 45.46], [5.9, 45.3]],
  },
  vercors: {
    kind: 'massif', fr: 'Vercors', aliases: ['Massif du Vercors', 'Parc naturel régional du Vercors'],
    polygon: [[5.5, 44.67], [5.14, 44.8], [5.23, 45.07], [5.56, 45.29], [5.66, 45.17], [5.6, 44.81]],
  },
  bauges: {
    kind: 'massif', fr: 'Bauges', aliases: ['Massif des Bauges'],
    polygon: [[6.05, 45.51], [5.99, 45.56], [5.96, 45.73], [6.08, 45.87], [6.32, 45.74], [6.34, 45.66], [6.17, 45.55]],
  },
  aravis: {
    kind: 'massif', fr: 'Aravis', aliases: ['Massif des Aravis', 'Chaîne des Aravis'],
    polygon: [[6.33, 45.77], [6.2, 46.01], [6.5, 46.09], [6.66, 45.91]],
  },
  belledonne: {
    kind: 'massif', fr: 'Belledonne', aliases: ['Massif de Belledonne', 'Chaîne de Belledonne'],
    polygon: [[5.82, 45.02], [5.79, 45.03], [5.83, 45.19], [5.89, 45.27], [6.11, 45.48], [6.14, 45.48], [6.27, 45.29], [6.06, 45.11]],
  },
  'massif-du-mont-blanc': {
    kind: 'massif', fr: 'Massif du Mont-Blanc', en: 'Mont Blanc Massif', aliases: ['Pays du Mont-Blanc'],
    polygon: [[6.68, 45.7], [6.59, 45.85], [6.61, 45.96], [6.94, 46.06], [7.08, 45.92], [6.86, 45.72]],
  },
  'vallee-de-chamonix': {
    kind: 'valley', fr: 'Vallée de Chamonix', en: 'Chamonix Valley',
    polygon: [[6.82, 45.95], [6.89, 46.07], [6.98, 46.06], [6.99, 45.96], [6.79, 45.83], [6.7, 45.94], [6.77, 45.98]],
  },
  beaufortain: {
    kind: 'massif', fr: 'Beaufortain', aliases: ['Massif du Beaufortain'],
    polygon: [[6.52, 45.59], [6.39, 45.74], [6.58, 45.79], [6.78, 45.74], [6.71, 45.59]],
  },
  chablais: {
    kind: 'massif', fr: 'Chablais', aliases: ['Haut-Chablais'],
    polygon: [[6.68, 46.11], [6.37, 46.18], [6.25, 46.3], [6.28, 46.4], [6.85, 46.43], [6.9, 46.25]],
  },
  'vallee-du-giffre': {
    kind: 'valley', fr: 'Vallée du Giffre', en: 'Giffre Valley', aliases: ['Haut-Giffre'],
    polygon: [[6.62, 46.15], [6.78, 46.11], [6.87, 46.12], [6.91, 46.07], [6.77, 46], [6.46, 46.12], [6.5, 46.18]],
  },
  tarentaise: {
    kind: 'valley', fr: 'Tarentaise', aliases: ['Vallée de la Tarentaise', 'Haute-Tarentaise'],
    polygon: [[6.56, 45.24], [6.39, 45.47], [6.39, 45.63], [6.78, 45.66], [6.93, 45.63], [7.06, 45.43]],
  },
  maurienne: {
    kind: 'valley', fr: 'Maurienne', aliases: ['Vallée de la Maurienne', 'Haute-Maurienne'],
    polygon: [[6.41, 45.36], [6.46, 45.25], [7.03, 45.45], [7.16, 45.38], [7.07, 45.25], [6.72, 45.12], [6.4, 45.08], [6.19, 45.19], [6.21, 45.51], [6.37, 45.51]],
  },
  vanoise: {
    kind: 'park', fr: 'Vanoise', aliases: ['Parc national de la Vanoise', 'Massif de la Vanoise', 'Vanoise National Park'],
    polygon: [[6.65, 45.18], [6.57, 45.32], [6.74, 45.56], [6.88, 45.61], [7.11, 45.47], [7.07, 45.36], [7.01, 45.31], [6.79, 45.21]],
  },
  ecrins: {
    kind: 'park', fr: 'Écrins', aliases: ['Parc national des Écrins', 'Massif des Écrins', 'Écrins National Park'],
    polygon: [[6.38, 44.57], [6.19, 44.6], [6, 44.77], [5.91, 44.9], [6.01, 45.08], [6.32, 45.07], [6.54, 44.99], [6.58, 44.75]],
  },
  oisans: {
    kind: 'massif', fr: 'Oisans', aliases: ['Massif de l’Oisans'],
    polygon: [[6.34, 44.88], [5.94, 45.02], [5.87, 45.12], [6.08, 45.2], [6.39, 45.06]],
  },
  queyras: {
    kind: 'park', fr: 'Queyras', aliases: ['Parc naturel régional du Queyras'],
    polygon: [[6.6, 44.62], [6.58, 44.64], [6.7, 44.85], [6.95, 44.83], [7.11, 44.71], [7.1, 44.68]],
  },
  brianconnais: {
    kind: 'countryside', fr: 'Briançonnais',
    polygon: [[6.55, 44.78], [6.31, 45.06], [6.35, 45.1], [6.64, 45.07], [6.8, 44.95], [6.8, 44.83]],
  },
  'vallee-de-la-claree': {
    kind: 'valley', fr: 'Vallée de la Clarée', en: 'Clarée Valley', aliases: ['Clarée'],
    polygon: [[6.63, 44.98], [6.49, 45.03], [6.48, 45.08], [6.55, 45.09], [6.71, 45.02], [6.71, 44.93], [6.65, 44.92]],
  },
  ubaye: {
    kind: 'valley', fr: 'Ubaye', aliases: ['Vallée de l’Ubaye', 'Ubaye Valley'],
    polygon: [[6.64, 44.47], [6.77, 44.64], [6.93, 44.67], [6.97, 44.56], [6.82, 44.36], [6.67, 44.3], [6.33, 44.39], [6.38, 44.5]],
  },
  devoluy: {
    kind: 'massif', fr: 'Dévoluy', aliases: ['Massif du Dévoluy'],
    polygon: [[5.85, 44.57], [5.77, 44.68], [5.9, 44.83], [6.04, 44.73], [6.03, 44.6]],
  },
  'champsaur-et-valgaudemar': {
    kind: 'valley', fr: 'Champsaur et Valgaudemar', en: 'Champsaur and Valgaudemar', aliases: ['Champsaur', 'Valgaudemar'],
    polygon: [[6.22, 44.58], [6.06, 44.61], [5.96, 44.69], [5.99, 44.81], [6.34, 44.86], [6.38, 44.67]],
  },
  trieves: {
    kind: 'countryside', fr: 'Trièves',
    polygon: [[5.81, 44.71], [5.66, 44.72], [5.52, 44.79], [5.51, 44.93], [5.64, 44.96], [5.86, 44.87]],
  },
  diois: {
    kind: 'countryside', fr: 'Diois', aliases: ['Pays diois'],
    polygon: [[5.35, 44.44], [5.22, 44.55], [5.12, 44.7], [5.32, 44.86], [5.79, 44.68], [5.61, 44.46]],
  },
  bugey: {
    kind: 'countryside', fr: 'Bugey',
    polygon: [[5.63, 45.61], [5.61, 45.61], [5.31, 45.9], [5.37, 46.1], [5.66, 46.3], [5.86, 46.12], [5.82, 45.84]],
  },
  dombes: {
    kind: 'countryside', fr: 'Dombes', aliases: ['La Dombes'],
    polygon: [[4.91, 45.87], [4.77, 45.99], [4.94, 46.15], [5.16, 46.12], [5.21, 46], [5.22, 45.88]],
  },
};
