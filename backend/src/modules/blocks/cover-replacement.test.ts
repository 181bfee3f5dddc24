import { gunzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { startFileBackend } from '../../../../test/backend-fixture';
import { createContributors } from '../../../../test/contribution-client';
import { insertPlace } from '../../../../test/factories/place-factory';

const backend = await startFileBackend();
const { server, database, clock } = backend;

it("replaces a blocked user's cover with the next photo, for the blocker only", async () => {
  const [blocker, blocked, other] = await createContributors(backend, 3);
  const { id: placeId } = await insertPlace(database, { descriptionFr: 'Un lac. '.repeat(200) });
  const cover = (await blocked.uploadPhoto({ placeId })).json();
  await blocker.sendRequest('POST', '/me/blocks', { userId: blocked.id });
  expect(await blocker.listItems('/places')).toMatchObject([{ thumbnailUrl: null }]);

  clock.setNow(new Date(clock.getNow().getTime() + 1000));
  const { thumbnailUrl } = (await other.uploadPhoto({ placeId })).json();

  const headers = { ...blocker.headers, 'accept-encoding': 'gzip' };
  const { rawPayload } = await server.inject({ url: `/places/${placeId}`, headers });
  expect(JSON.parse(gunzipSync(rawPayload).toString())).toMatchObject({ thumbnailUrl });
  expect((await blocker.sendRequest('GET', '/me/cover-replacements')).json()).toEqual({
    [cover.thumbnailUrl]: thumbnailUrl,
  });
  expect(await other.listItems('/places')).toMatchObject([{ thumbnailUrl: cover.thumbnailUrl }]);
});
