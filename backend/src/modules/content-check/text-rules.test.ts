import { expect, it } from 'vitest';

import { listTextReasons, removeInterjections } from './text-rules';

const listReasons = (text) => listTextReasons(removeInterjections(text));

it.each([
  '9 € p.pers/jour',
  '90 € p.ch/nuit, vent max.km/h',
  'Ideal para ir con niños',
  'Spiaggia con vista',
  'Église du XX siècle (I.S.M.H.)',
  'Montée au lac Nègre',
  'le lac nègre est gelé',
  'PLAGE DU CAP NÈGRE',
  'La tour de Negro',
  'Le Cul des Prés',
  'Nous avons dormi à Chatte, puis à Bosc-Bordel.',
  'Lolita',
  'Dick Martin',
  'Charles Nègre',
  'Village bourré de charme, mais du caca de chien partout.',
  '« Le Baiser » de Rodin, sous une voûte en cul-de-four.',
  'A nude beach, with big black rocks and boats tied up.',
  'A café-cum-shop among the rape fields. Loved it xxx',
  'Brrrrr',
  'Topppppppp',
])('accepts %j', (text) => {
  expect(listReasons(text)).toEqual([]);
});

it.each([
  'Sale nègre',
  'Sale Nègre',
  'SALE NÈGRE',
  'Nègre',
  'Un Nègre au guichet',
  'Un village de nègres',
  'Espèce de Conne de Parisienne',
  'Le guide est un gros con',
  'Bande de cons',
  'Tous des connards',
  'Ta gueule',
  'Mon Cul',
  'Le lac Nègre, quelle merde',
  'Va te faire baiser',
  'The owner is a dick',
  'You Bastard',
  'Pussy',
  'Nul🖕',
])('finds profanity in %j', (text) => {
  expect(listReasons(text)).toEqual(['profanity']);
});

it.each(['bit.ly/3xYz', 'Rejoignez t.me/promo', 'montres.shop/soldes', 'example.com/jour'])(
  'finds a link in %j',
  (text) => {
    expect(listReasons(text)).toContain('spam_link');
  },
);
