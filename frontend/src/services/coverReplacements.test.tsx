import { screen } from 'expo-router/testing-library';

import { advanceTime } from '../../test/advanceTime';
import { createPlaceRoutes, TEST_PLACE } from '../../test/createPlaceRoutes';
import { renderApp } from '../../test/renderApp';
import { createProfile } from '../../test/storeSession';
import { failWithNetworkError } from '../../test/stubHttp';

const BLOCKED_URL = '/photos/blocked/thumbnail.jpg';
const REPLACEMENT_URL = '/photos/other/thumbnail.jpg';

const listImageUrls = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.source?.uri)
    .map(({ props }) => props.source.uri)
    .join();

it("replaces a blocked user's cover on a stored place, also after a restart offline", async () => {
  const user = createProfile();
  for (const route of [{ [BLOCKED_URL]: REPLACEMENT_URL }, failWithNetworkError]) {
    const routes = {
      ...createPlaceRoutes(),
      [`/places/${TEST_PLACE.id}`]: { ...TEST_PLACE, thumbnailUrl: BLOCKED_URL },
      [`/places/${TEST_PLACE.id}/photos`]: failWithNetworkError,
      '/me/cover-replacements': route,
    };
    const app = await renderApp(`/place/${TEST_PLACE.id}`, { routes, user });
    await advanceTime(1000);

    expect(listImageUrls()).toContain(REPLACEMENT_URL);
    expect(listImageUrls()).not.toContain(BLOCKED_URL);
    app.unmount();
  }
});
