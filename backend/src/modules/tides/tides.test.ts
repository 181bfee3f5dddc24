import { describe, expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { encodeTrack } from '../../geography/track-codec';
import { saveTrail } from '../trails/trail-storage.service';
import { locateTidalPassage } from './tidal-passage';

const { database, server, clock } = await startFileBackend();
clock.setNow('2027-07-14T22:30Z');

async function requestTides(fields, query = '') {
  const { id } = await insertPlace(database, { name: 'Plage', category: 'beach', ...fields });
  return server.inject(`/places/${id}/tides?${query}`);
}

const SAINT_MALO = { lon: -2.02, lat: 48.653 };

describe('GET /places/:id/tides', () => {
  it('predicts the great tide of 21 March 2015 above chart datum', async () => {
    const reply = await requestTides(SAINT_MALO, 'from=2015-03-21&days=1');
    const { extremes, curve, station } = reply.json();

    expect(station).toMatchObject({ name: 'Saint-Malo', isAcrossInlet: false });
    expect(extremes.map(({ kind }) => kind)).toEqual(['low', 'high', 'low', 'high']);
    expect(Math.abs(extremes[3].coefficient - 119)).toBeLessThanOrEqual(3);
    expect(extremes[2].coefficient).toBeUndefined();
    expect(extremes[3].heightM - extremes[2].heightM).toBeGreaterThan(12.8);
    expect(Math.min(...curve.heightsM)).toBeCloseTo(extremes[2].heightM, 0);
  });

  it('starts today in Paris, and follows a day of 25 hours', async () => {
    const today = (await requestTides(SAINT_MALO)).json();
    const { curve } = (await requestTides(SAINT_MALO, 'from=2027-10-31&days=1')).json();

    expect(today.curve.startTime).toBe('2027-07-14T22:00:00.000Z');
    expect((curve.heightsM.length - 1) * curve.stepMin).toBe(25 * 60);
  });

  it('alternates high and low water where the high water is a long stand', async () => {
    const leHavre = { lon: 0.093, lat: 49.495 };
    const { extremes } = (await requestTides(leHavre, 'from=2027-03-01&days=31')).json();

    expect(extremes.length).toBeGreaterThanOrEqual(119);
    expect(extremes.length).toBeLessThanOrEqual(121);
    expect(extremes.filter(({ kind }, index) => kind === extremes[index + 1]?.kind)).toEqual([]);
  });

  it.each([
    ['the ocean side of a sandbar', -1.235, 44.795, { name: 'La Cotinière' }],
    ['the basin behind it', -1.1, 44.74, { name: 'Arcachon' }],
    ['a bay across a peninsula from Brest', -4.5, 48.225, { name: 'Le Conquet' }],
    ['a gulf behind a strait', -2.777, 47.629, { name: 'Le Crouesty', isAcrossInlet: true }],
    ['a lighthouse at sea', -1.173, 45.586, { name: 'Port-Bloc' }],
  ])('chooses the station by sea for %s', async (_, lon, lat, station) => {
    expect((await requestTides({ lon, lat })).json().station).toMatchObject(station);
  });

  it.each([
    ['the Mediterranean', { lon: 7.26, lat: 43.694 }],
    ['an inland beach', { lon: 6.14, lat: 45.9 }],
    ['a lake behind the dunes', { lon: -1.43, lat: 43.68, category: 'lake' }],
    ['the beach of that lake', { lon: -1.43, lat: 43.68, name: 'Plage du Lac' }],
    ['a pool near the sea', { lon: -1.686, lat: 43.373, descriptionFr: "Baignade en plan d'eau." }],
  ])('has no tide for %s', async (_, fields) => {
    expect((await requestTides(fields)).statusCode).toBe(404);
  });

  it.each(['days=0', 'days=32', 'from=2027-02-30', 'from=9999-12-31'])(
    'refuses %s',
    async (query) => {
      expect((await requestTides(SAINT_MALO, query)).statusCode).toBe(422);
    },
  );

  it.each([
    ['Île Callot', -3.925, 48.689, '', true],
    ['Île Madame', -1.114, 45.957, '', true],
    ['Fort du Petit Bé', -2.038, 48.6525, 'Un fort construit sur un îlot.', true],
    ['Tatihou', -1.2433, 49.5889, '', true],
    ['Île Callot', -3.925, 48.689, 'Elle est reliée à la côte par un pont.', false],
    ['Vieux château', -2.352, 46.699, "Un château sur l'île d'Yeu.", false],
    ['Remparts', -2.02, 48.653, '', false],
  ])('tells whether %s is on an islet', async (name, lon, lat, descriptionFr, isOnIslet) => {
    const reply = await requestTides({ name, lon, lat, descriptionFr, category: 'monument' });
    expect(reply.json()).toMatchObject({ isOnIslet, hasTidalPassage: false });
  });

  it('serves a hike that starts inland and reaches the shore', async () => {
    const { id } = await insertPlace(database, { category: 'trail', lon: -1.95, lat: 48.62 });
    const line = [
      [-1.95, 48.62],
      [SAINT_MALO.lon, SAINT_MALO.lat],
    ];
    await saveTrail(database, id, encodeTrack({ track: [line] }));

    expect((await server.inject(`/places/${id}/conditions`)).json().hasTides).toBe(true);
  });
});

describe('locateTidalPassage', () => {
  const site = { name: 'Balise', category: 'natural_site', lon: -2.12, lat: 46.93 };
  const causeway = [-2.13, -2.12, -2.11].map((lon) => [lon, 46.93]);

  it.each([
    ['Un îlot accessible à pied à marée basse.', true],
    ['À marée basse, on le rejoint depuis la pointe.', true],
    ['Une chaussée submersible la relie au continent.', true],
    ['Reliée par une chaussée submersible et, depuis 1971, par un pont.', false],
    ['Une plage appréciée pour la pêche à pied à marée basse.', false],
    ['Un fort sur un banc qui se découvre à marée basse.', false],
  ])('reads the description "%s"', (descriptionFr, isExpected) => {
    expect(locateTidalPassage({ ...site, descriptionFr }, undefined, []) !== undefined).toBe(
      isExpected,
    );
  });

  it('finds a place on a tidal way, and a hike that follows one but not one that passes by', () => {
    const shorePath = [46.92, 46.94].map((lat) => [-2.11, lat]);

    expect(locateTidalPassage(site, undefined, [causeway])).toBeDefined();
    expect(locateTidalPassage(site, [causeway], [causeway])).toBeDefined();
    expect(locateTidalPassage(site, [shorePath], [causeway])).toBeUndefined();
  });
});
