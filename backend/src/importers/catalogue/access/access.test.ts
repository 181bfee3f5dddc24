import { describe, expect, it } from 'vitest';

import { assignAccess } from './assign-access';
import { readStatedFacts } from './read-stated-facts';
import { readStatedHours } from './read-stated-hours';

/** `descriptions` maps a source to its text. */
function createEntry(name, category, descriptions = {}, { privatelyOwned, ...values } = {}) {
  return {
    place: {
      sourceIds: [name],
      name,
      category,
      lat: 45,
      lon: 1,
      commune: 'Valmont',
      departmentCode: '24',
      elevationM: 200,
      labels: [],
      practicalInfo: {},
      wikipediaUrl: 'wikidata' in descriptions ? 'https://fr.wikipedia.org/wiki/Article' : null,
      ...values,
    },
    cluster: Object.entries(descriptions).map(([source, descriptionFr]) => ({
      source,
      record: { descriptionFr, privatelyOwned },
    })),
  };
}

function resolveEntry(entry, otherEntries = []) {
  assignAccess([entry, ...otherEntries]);
  return entry.place;
}

const LISTINGS = Array.from({ length: 40 }, (_, index) =>
  createEntry(`Moulin ${index}`, 'monument', { datatourisme: '' }),
);
const PAINTED_CAVE = { wikidata: 'La grotte des Bisons est une grotte ornée du Paléolithique.' };

describe('assignAccess', () => {
  it.each([
    [
      'closed',
      'Château de Roc',
      'castle',
      { wikidata: 'Le château domine la rivière. Il ne se visite pas.' },
    ],
    ['closed', 'Château de Roc', 'castle', { osm: '' }, { privatelyOwned: true }],
    [
      'closed',
      'Château de Roc',
      'castle',
      { wikidata: 'Le château de Roc, aujourd’hui détruit, était à Valmont.' },
    ],
    [
      'closed',
      'Musée du Sel',
      'museum',
      { wikidata: 'Le musée du Sel est un ancien musée de Valmont.' },
    ],
    [
      'exterior_only',
      'Château de Roc',
      'castle',
      { datatourisme: 'Non visitable, visible depuis la route.' },
    ],
    ['exterior_only', 'Chapelle Haute', 'monument', { datatourisme: 'Fermée au public.' }],
    [
      'open',
      'Château de Roc',
      'castle',
      { merimee: '', datatourisme: '' },
      { privatelyOwned: true },
    ],
    ['open', 'Château de Roc', 'castle', { osm: '' }, { practicalInfo: { fee: 'paid' } }],
    ['open', 'Château de Roc', 'castle', { datatourisme: 'Sa chapelle ne se visite pas.' }],
    [
      'open',
      'Musée du Sel',
      'museum',
      { datatourisme: 'Le musée est fermé au public pour travaux.' },
    ],
    ['open', 'Musée du Sel', 'museum', { wikidata: 'C’est le plus ancien musée de Valmont.' }],
    ['open', 'Valmont', 'village', { wikidata: 'Le château ne se visite pas.' }],
    [
      'open',
      'Gouffre Noir',
      'cave',
      { wikidata: 'Exploré par des spéléologues, il est ouvert au public.' },
    ],
    [
      'open',
      'Pic Blanc',
      'natural_site',
      { datatourisme: 'On y monte en téléphérique.' },
      { elevationM: 3800 },
    ],
    ['specialists', 'Pic Blanc', 'natural_site', { datatourisme: '' }, { elevationM: 4100 }],
    [
      'specialists',
      'Gouf de Valmont',
      'natural_site',
      { wikidata: 'Le gouf est un canyon sous-marin.' },
    ],
    ['specialists', 'Aven du Loup', 'cave', { osm: '' }],
    ['unknown', 'Château de Roc', 'castle', { merimee: '' }, { privatelyOwned: true }],
    ['unknown', 'Pic Vert', 'natural_site', { osm: '' }, { elevationM: 2900 }],
  ])('gives %s to %s, a %s described as %j', (expected, ...entry) => {
    expect(resolveEntry(createEntry(...entry)).access).toBe(expected);
  });

  it('takes the absence of a listing as evidence only where tourist offices publish', () => {
    const createCave = () => createEntry('Grotte des Bisons', 'cave', PAINTED_CAVE);
    const ticketOffice = createEntry('Accueil des Bisons', 'cave', { datatourisme: '' });

    expect(resolveEntry(createCave()).access).toBe('unknown');
    expect(resolveEntry(createCave(), LISTINGS).access).toBe('closed');
    expect(resolveEntry(createCave(), [...LISTINGS, ticketOffice]).access).toBe('open');
  });

  it.each([
    ['Bisons IV', ''],
    ['Bisons Méditerranée', 'Il abrite une réplique de la grotte.'],
  ])('closes a listed cave and links it to its replica %s', (name, description) => {
    const original = createEntry('Grotte des Bisons', 'cave', {
      ...PAINTED_CAVE,
      datatourisme: '',
    });
    const replica = createEntry(name, 'museum', { osm: description }, { lat: 45.05 });

    expect(resolveEntry(original, [replica])).toMatchObject({
      access: 'closed',
      alternativeSourceId: name,
    });
    expect(replica.place.access).toBe('open');
  });

  it('links a closed place to a museum of its name, but not to that of its commune', () => {
    const closure = { wikidata: 'Il ne se visite pas.' };
    const museums = ['Musée de Roquelle', 'Musée de Valmont'].map((name) =>
      createEntry(name, 'museum'),
    );
    const findAlternative = (name) =>
      resolveEntry(createEntry(name, 'castle', closure), museums).alternativeSourceId;

    expect(findAlternative('Fort de Roquelle')).toBe('Musée de Roquelle');
    expect(findAlternative('Château de Valmont')).toBeUndefined();
  });
});

it.each([
  ['Baignade surveillée en été. Chiens interdits.', { lifeguard: 'yes', dogAccess: 'no' }],
  ['Plage non surveillée. Pas d’accès handicapés.', { lifeguard: 'no', wheelchairAccess: 'no' }],
  ['Chiens acceptés en laisse. Accès PMR.', { dogAccess: 'leashed', wheelchairAccess: 'yes' }],
  ['Chiens interdits du 15 juin au 15 septembre.', { dogAccess: 'conditional' }],
  ['L’accès est gratuit.', { fee: 'free' }],
  ['Accès payant.', { fee: 'paid' }],
  ['Parking gratuit. Ponton PMR.', {}],
  ['Entrée gratuite pour les moins de 12 ans.', {}],
])('reads the facts of %j', (description, expected) => {
  expect(readStatedFacts([description], 'beach')).toEqual(expected);
});

it.each([
  ['Nef romane. Ouverte tous les jours de 9h à 18h.', 'Mo-Su 09:00-18:00'],
  ['Ouvert du mardi au samedi de 10h à 12h30 et de 15 h à 19 h.', 'Tu-Sa 10:00-12:30,15:00-19:00'],
  [
    'Ouvert du 1er mai au 31 octobre de 14h à 18h sauf lundi et mardi.',
    'May 01-Oct 31: Mo-Su 14:00-18:00; Mo,Tu off',
  ],
  ['Le musée est ouvert au public tous les dimanches de 14 h 30 à 18 h.', 'Su 14:30-18:00'],
  ['Ouvert du lundi au vendredi de 8h à 12h. Le samedi de 9h à 12h.', undefined],
  ['Ouvert le mercredi de 15h à 17h et le samedi de 10h à 12h.', undefined],
  ['La bibliothèque est ouverte tous les jours de 14h à 19h.', undefined],
  ['Ouvert tous les jours de 9h à 18h en été.', undefined],
])('reads the hours of %j', (description, expected) => {
  expect(readStatedHours(description)).toBe(expected);
});
