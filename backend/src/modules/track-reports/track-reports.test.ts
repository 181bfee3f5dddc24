import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import { WALK_MAX_POINT_COUNT } from '@vadrouille/domain/walks/limits';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

import { startFileBackend, startTestBackend } from '../../../../test/backend-fixture';
import { insertPlace } from '../../../../test/factories/place-factory';
import { createLine, TRAILHEAD } from '../../../../test/factories/trail-factory';
import { encodeTrack } from '../../geography/track-codec';
import { createLogger } from '../../infrastructure/logger';
import { saveTrail } from '../trails/trail-storage.service';

const { database, server } = await startFileBackend();

// prettier-ignore
const LINE = createLine([[0, 0, 1000], [0, 2000, 1400], [0, 0, 1000]]);

const postTrack = (payload, target = server) =>
  target.inject({ method: 'POST', url: '/tracks/report', payload });

async function hashTables(target) {
  const { rows } = await sql`
    SELECT tablename AS name,
      md5(query_to_xml(format('TABLE %I', tablename), true, false, '')::text) AS hash
    FROM pg_tables
    WHERE schemaname = 'public' AND tablename NOT IN ('spatial_ref_sys', 'rate_limits')
    ORDER BY tablename`.execute(target);
  return rows;
}

describe('POST /tracks/report', () => {
  it('gives a visitor what the same track has as a catalogue hike', async () => {
    const [lon, lat] = LINE[0];
    const hike = { name: 'Crête', category: 'trail', lon, lat, elevationM: 1000 };
    const { id } = await insertPlace(database, hike);
    await saveTrail(database, id, encodeTrack({ track: [LINE] }));
    await insertPlace(database, {
      name: 'Cascade du Saut',
      category: 'waterfall',
      ...offsetCoordinates(TRAILHEAD, 50, 1000),
    });
    await sql`INSERT INTO bulletin_zones
      VALUES ('department', '38', 'Isère', ST_Multi(ST_MakeEnvelope(5, 44, 7, 46, 4326)))`.execute(
      database,
    );
    const getJson = async (path) => (await server.inject(`/places/${id}${path}`)).json();

    const response = await postTrack({ track: [LINE] });

    const report = response.json();
    expect(response.headers['cache-control']).toBe('no-store');
    expect(report.trail).toMatchObject({ distanceKm: 4, gainM: 400, durationMin: 108 });
    expect(report.trail.difficulty).toBe((await getJson('/trail')).difficulty);
    expect(report.trailPlaces).toMatchObject([{ name: 'Cascade du Saut', trackDistanceKm: 1 }]);
    expect(report.weather.days).toEqual((await getJson('/weather')).days);
    expect(report.highestPointWeather.elevationM).toBe(1400);
    expect(report.climate.months).toEqual((await getJson('/climate')).months);
    expect(report.bulletinReport.coverage.map(({ kind }) => kind)).toEqual([
      'vigilance',
      'fire',
      'avalanche',
    ]);
  });

  it('leaves the figures unknown without any elevation', async () => {
    const { trail } = (await postTrack({ track: [LINE.map(([lon, lat]) => [lon, lat])] })).json();
    expect(trail).toMatchObject({ distanceKm: 4, gainM: null, durationMin: null, profile: [] });
  });

  // prettier-ignore
  it.each([
    ['outside_france', [[-110.9, 32.4], [-110.91, 32.41]]],
    ['too_long', [[-1, 47], [6, 47], [-1, 47.1]]],
  ])('answers %s', async (status, line) => {
    expect((await postTrack({ track: [line] })).json()).toEqual({ status });
  });

  it.each([
    ['no segment', [], 422],
    ['no length', [[LINE[0], LINE[0]]], 422],
    ['projected coordinates', [LINE.map(() => [912_000, 6_450_000])], 422],
    ['too many points', [Array(WALK_MAX_POINT_COUNT + 1).fill([6, 45])], 422],
    ['too many bytes', [Array(10 * WALK_MAX_POINT_COUNT).fill([6.123456, 45.123456])], 413],
  ])('rejects %s', async (_name, track, statusCode) => {
    expect((await postTrack({ track })).statusCode).toBe(statusCode);
  });

  it('writes to no table but that of the rate limits', async () => {
    const hashes = await hashTables(database);
    expect((await postTrack({ track: [LINE] })).statusCode).toBe(200);
    expect(await hashTables(database)).toEqual(hashes);
  });

  it('logs no position, also when an error quotes one', async () => {
    const lines = [];
    const backend = await startTestBackend({
      logger: createLogger('trace', { write: (line) => lines.push(line) }),
    });
    const track = [LINE.map(([lon, lat, elevationM]) => [lon, lat + 0.000123, elevationM])];
    const latitude = String(track[0][0][1]).slice(0, 7);

    expect((await postTrack({ track }, backend.server)).statusCode).toBe(200);
    expect((await postTrack({ track: [[track[0][0]]] }, backend.server)).statusCode).toBe(422);
    const executor = backend.database.getExecutor();
    const executeQuery = executor.executeQuery.bind(executor);
    vi.spyOn(executor, 'executeQuery').mockImplementation((query, ...rest) => {
      if (!query.sql.includes('ST_GeomFromGeoJSON')) return executeQuery(query, ...rest);
      const detail = JSON.stringify(query.parameters);
      throw Object.assign(new Error(`invalid geometry: ${detail}`), { code: 'XX000', detail });
    });
    const response = await postTrack({ track }, backend.server);

    expect(response.statusCode).toBe(500);
    // A crash report is built from this record.
    expect(lines.join()).toContain('XX000');
    expect(lines.join() + response.body).not.toContain(latitude);
  });
});
