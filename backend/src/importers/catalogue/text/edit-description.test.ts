import { expect, it } from 'vitest';

import { cleanDescription } from './clean-text';
import { editDescription } from './edit-description';

const SIGHTS = 'Le donjon roman domine un jardin en terrasses.';
const HISTORY =
  'La seigneurie passe ensuite par mariage à une famille de magistrats de la province, qui la conserve longtemps.';

function editText(text, options = {}) {
  return editDescription(cleanDescription(text), { name: 'Tour de Brume', ...options });
}

it.each([
  ['a price', `${SIGHTS} Adulte : 8,50 €.`],
  ['a telephone number', `${SIGHTS} Appelez Mme Martin au 06.12.34.56.78.`],
  ['an email address', `${SIGHTS}\nÉcrire à j.martin@example.org`],
  ['a web address', `${SIGHTS}Voir www.example.org pour les dates.`],
  ['sales talk', `Bienvenue à tous ! ${SIGHTS} Un moment inoubliable vous attend !`],
  ['a heading', `UN SITE À PART\n${SIGHTS}`],
  ['an editorial request', SIGHTS.replace('roman', 'roman[Quand ?]')],
  ['a pronunciation', SIGHTS.replace('donjon', 'donjon [dɔ̃ʒɔ̃]')],
  ['the department', SIGHTS.replace('.', ", dans le département de l'Orne en région Normandie.")],
])('removes %s', (_, text) => {
  expect(editText(text)).toBe(SIGHTS);
});

it.each(['…', '...', ' [...]'])('drops a sentence that was cut with "%s"', (ellipsis) => {
  const text = `${SIGHTS} ${HISTORY} Plus tard, un marchand de vin du bourg voisin en fit sa${ellipsis}`;
  expect(editText(text)).toBe(`${SIGHTS} ${HISTORY}`);
});

it('ends a single cut sentence at its last complete clause', () => {
  const start = `${HISTORY.slice(0, -1)} et y ajoute une galerie peinte ouverte sur la vallée`;
  expect(editText(`${start}, dont les voûtes portent encore les armes de la…`)).toBe(`${start}.`);
});

it.each([
  'Château à Logron (Eure-et-Loir)',
  'Col français',
  'Tour de Brume',
  'La tour de Brume est une tour située à Brume, en France. Elle est classée monument historique en 1920.',
  'Brume est une commune française, bureau centralisateur de canton. Ses habitants sont appelés les Brumois.',
  'Brume is a commune in the Orne department in northwestern France.',
])('keeps nothing of "%s"', (text) => {
  expect(editText(text)).toBeUndefined();
});

it.each([
  'Propriété privée, ne se visite pas.',
  'La tour de Brume est une tour du XIIe siècle située à Brume.',
  'Belle vue sur le golfe',
  'Construit entre 1902 et 1905, il porte 120 000 000 de briques.',
])('keeps "%s"', (text) => {
  expect(editText(text)).toBe(text);
});

it('keeps the object of an invitation', () => {
  expect(editText('Venez découvrir son clocher !')).toBe('À voir\u00A0: son clocher.');
});

it("keeps the sights of a village's article", () => {
  const text = `Brume est une commune française. Elle appartenait au Rouergue. ${SIGHTS}`;
  expect(editText(text, { isVillageArticle: true })).toBe(SIGHTS);
});

it("shortens a register's notice to its opening, its sights and its access", () => {
  const text = `Fondée en 1150. ${`${HISTORY} `.repeat(6)}${SIGHTS} Le logis ne se visite pas.`;
  expect(editText(text, { isNotice: true })).toBe(
    `Fondée en 1150. ${SIGHTS} Le logis ne se visite pas.`,
  );
});
