import { expect, it } from 'vitest';

import { isIndoorPlace } from './indoor-place';

it.each([
  ['Le Rocher des Aigles', 'Le Rocher des Aigles est une fauconnerie du Lot.', false],
  ['Musée des fouilles des Fontaines Salées', null, false],
  ['Ambrussum', 'Ambrussum est un site archéologique, avec son musée.', false],
  ['Train de Rillé', null, false],
  ['Village Musée du Der', null, false],
  ['Le Fâ', null, false],
  ['Musée du Train', null, true],
  ['Musée de Préhistoire des gorges du Verdon', null, true],
  ['Maison du Parc national des Écrins', null, true],
  ['Aeroscopia', 'Aeroscopia est un musée de l’aviation.', true],
])('classifies the museum %s (%s) as indoor: %s', (name, descriptionFr, isIndoor) => {
  expect(isIndoorPlace({ category: 'museum', name, descriptionFr })).toBe(isIndoor);
});

it.each([
  ['Le musée Hébert était un musée d’art.', false],
  ['Le musée de la Poupée est un ancien musée privé.', false],
  ['Il est actuellement fermé depuis juin 2021.', false],
  ['Il est fermé en 2019 pour travaux.', false],
  ['En 2007, le musée de Radio France a définitivement fermé.', false],
  ['Fermé depuis 2020, il a rouvert ses portes en 2023.', true],
  ['Il occupe une coutellerie fermée définitivement en 1956.', true],
  ['Il est le plus ancien musée de France.', true],
  ['Il est fermé le mardi.', true],
])('excludes a museum described as closed (%s): %s', (descriptionFr, isIndoor) => {
  expect(isIndoorPlace({ category: 'museum', name: 'Musée', descriptionFr })).toBe(isIndoor);
});

it.each([
  ['Versailles', 961, 'Trois rois en firent leur résidence.', true],
  ['Écouen', 700, 'Il abrite depuis 1977 un musée national.', true],
  ['Ussé', 600, 'Cette demeure est ouverte à la visite.', true],
  ['l’Élysée', 780, 'La résidence du président de la République.', false],
  ['Coucy', 740, 'Une résidence seigneuriale en ruine.', false],
  ['Guédelon', 760, 'Un chantier médiéval.', false],
  ['Courances', 600, 'Une demeure dont le parc est ouvert au public.', false],
  ['la Motte', 200, 'Une demeure du XVIIe siècle.', false],
])('classifies the castle of %s (%i, %s) as indoor: %s', (name, popularity, text, isIndoor) => {
  expect(isIndoorPlace({ category: 'castle', name, popularity, descriptionFr: text })).toBe(
    isIndoor,
  );
});

it.each([
  ['Château de Pierrefonds', 801, 'Un imposant château fort.', true],
  ['Château du Haut-Koenigsbourg', 795, 'Un château fort alsacien, restauré.', true],
  ['Château de Vaux-le-Vicomte', 849, 'Un château du XVIIe siècle.', true],
  ['Château-Gaillard', 784, 'Un château fort, aujourd’hui en ruine.', false],
  ['Château de Guédelon', 800, 'Un chantier de construction expérimental.', false],
  ['Château de Fougères', 770, 'Un ensemble médiéval de deux hectares.', false],
  ['Cité de Carcassonne', 839, 'Un ensemble architectural médiéval.', false],
  ['Fort Boyard', 824, 'Une fortification sur un haut-fond.', false],
])('infers rooms from the popularity of %s (%i, %s): %s', (name, popularity, text, isIndoor) => {
  expect(isIndoorPlace({ category: 'castle', name, popularity, descriptionFr: text })).toBe(
    isIndoor,
  );
});
