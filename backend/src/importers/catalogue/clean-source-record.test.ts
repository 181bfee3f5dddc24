import { describe, expect, it } from 'vitest';

import { createSourceRecord } from '../../../../test/factories/source-record-factory';
import { cleanSourceRecord } from './clean-source-record';
import type { SourceRecord } from './source-record';

function cleanRecord(overrides: Partial<SourceRecord>) {
  return cleanSourceRecord(createSourceRecord(overrides));
}

describe('cleanSourceRecord', () => {
  it.each([
    ['  musée   d’Orsay\n', "Musée d'Orsay"],
    ['Cha\u0302teau de Thuriès (restes du)', 'Château de Thuriès'],
    ['Bastie (La)', 'La Bastie'],
    ['Atelier du Potier 0639981234', 'Atelier du Potier'],
    ["Eglise De l'Ile", "Église de l'Île"],
    ["Presque'île_de_Rhuys", "Presqu'île de Rhuys"],
    ['"Tour Magne"', 'Tour Magne'],
    ['"Castrum dit " de Montemart ""', 'Castrum dit "de Montemart"'],
    ['"""Pont ""Saint-Michel"" de Blois"""', 'Pont "Saint-Michel" de Blois'],
    ['"Le Fort" ou "Vieux Château"', '"Le Fort" ou "Vieux Château"'],
    ['Tour Magne;Tour romaine', 'Tour Magne'],
    ['Halles du port, Quai de Monléon, 06500 Menton', 'Halles du port'],
    ['Cascade <b>du</b><br>Ray&nbsp;Pic', 'Cascade du Ray Pic'],
    ['Tour Magne<script>alert(1)</script>', 'Tour Magne'],
    ['\u001b[1;31mTour Magne\u001b[0m', 'Tour Magne'],
    ['Arts & Métiers <annexe>', 'Arts & Métiers <annexe>'],
  ])('cleans the name %j', (name, expected) => {
    expect(cleanRecord({ name })).toMatchObject({ name: expected });
  });

  it('takes the letter case of the article title, and tolerates a malformed URL escape', () => {
    const name = 'Château de châteauvieux';
    const wikipedia = encodeURI('https://fr.wikipedia.org/wiki/Château_de_Châteauvieux_(Duingt)');
    expect(cleanRecord({ name, wikipedia })).toMatchObject({ name: 'Château de Châteauvieux' });
    expect(cleanRecord({ name, wikipedia: 'https://fr.wikipedia.org/wiki/100%' })).toMatchObject({
      name,
    });
  });

  it('converts an HTML description to text without footnote marks', () => {
    expect(
      cleanRecord({ descriptionFr: '<p>un <b>donjon</b>[1] carr&eacute;.</p><p>Suite.</p>' }),
    ).toMatchObject({ descriptionFr: 'Un donjon carré.\n\nSuite.' });
  });

  it('maps labels, reads identifiers from the id, and drops a URL that is not HTTP', () => {
    expect(
      cleanRecord({
        id: 'osm:way/12',
        wikidata: 'unknown',
        url: 'javascript:alert(1)',
        labels: ['Plus Beaux Villages de France', 'Ville fleurie'],
      }),
    ).toMatchObject({
      osm: 'way/12',
      wikidata: undefined,
      url: undefined,
      labels: ['most_beautiful_village'],
    });
  });

  it("corrects a known publisher's category from the name, but not a custom file's", () => {
    const museum = { name: 'Musée Fabre', category: 'monument' } as const;
    expect(cleanRecord({ ...museum, id: 'osm:node/1' })).toMatchObject({ category: 'museum' });
    expect(cleanRecord(museum)).toMatchObject({ category: 'monument' });
  });

  it.each([
    ['Ingénieur français', undefined],
    ['Commune française du département du Jura', undefined],
    ["Sculpture d'Auguste Bartholdi", 'Q1'],
  ])('gives a monument labelled "%s" the Wikidata item %s', (descriptionFr, expected) => {
    const record = { id: 'osm:node/1', name: 'Le Lion', category: 'monument' } as const;
    const { wikidata } = cleanRecord({ ...record, wikidata: 'Q1', descriptionFr });
    expect(wikidata).toBe(expected);
  });

  it.each<[string, Partial<SourceRecord>]>([
    ['outside_france', { lat: -21.1, lon: 55.5 }],
    ['unnamed', { name: undefined }],
    ['unnamed', { name: 'Sans nom' }],
    ['war_memorial', { name: 'Monument aux Morts', category: 'monument' }],
    ['war_memorial', { name: 'Aux Espagnols morts pour la Liberté', category: 'monument' }],
    ['not_a_destination', { id: 'osm:way/1', name: "Château d'eau" }],
  ])('returns %s for %j', (expected, overrides) => {
    expect(cleanRecord(overrides)).toBe(expected);
  });
});
