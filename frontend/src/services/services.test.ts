import Bugsnag from '@bugsnag/expo';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { AxiosError } from 'axios';

import { failWithNetworkError, replyWithError, stubHttp } from '../../test/stubHttp';
import { createApiClient } from './api/apiClient';
import { getApiUrl } from './api/getApiUrl';
import { createQueryClient } from './api/queryClient';
import { createCrashReporter } from './crashReporting/createCrashReporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));

describe('API client', () => {
  function failWithTimeout() {
    throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT);
  }

  const fields = { lat: 'too_big' };
  test.each`
    route                                     | expectedError                                | expectedRequestCount | expectedReportCount
    ${replyWithError(422, 'invalid', fields)} | ${{ status: 422, code: 'invalid', fields }}  | ${1}                 | ${0}
    ${replyWithError(503, 'unavailable')}     | ${{ status: 503, code: 'unavailable' }}      | ${2}                 | ${0}
    ${failWithNetworkError}                   | ${{ status: null, code: 'network' }}         | ${2}                 | ${0}
    ${failWithTimeout}                        | ${{ status: null, code: 'timeout' }}         | ${1}                 | ${0}
    ${{ total: 'many' }}                      | ${{ status: 200, code: 'invalid_response' }} | ${1}                 | ${1}
  `(
    'rejects with $expectedError',
    async ({ route, expectedError, expectedRequestCount, expectedReportCount }) => {
      const requests = stubHttp({ '/places': route });
      const api = createApiClient('https://api.test');
      const reportError = jest.fn();

      const error = await createQueryClient({ reportError })
        .fetchQuery({
          queryKey: ['places'],
          queryFn: () =>
            api.sendRequest(PLACE_ENDPOINTS.searchPlaces, { query: { near: '6.1,45.899' } }),
          retryDelay: 0,
          gcTime: Infinity,
        })
        .catch((rejection) => rejection);

      expect(error).toMatchObject({ name: 'ApiError', ...expectedError });
      expect(error.message).not.toContain('45.899');
      expect(requests).toHaveLength(expectedRequestCount);
      expect(reportError).toHaveBeenCalledTimes(expectedReportCount);
    },
  );

  test('resolves relative URLs only', () => {
    const { resolveApiUrl } = createApiClient(getApiUrl('https://api.test/'));

    expect(resolveApiUrl('/media/a.jpg')).toBe('https://api.test/media/a.jpg');
    expect(resolveApiUrl('https://cdn.test/a.jpg')).toBe('https://cdn.test/a.jpg');
  });

  test.each([undefined, 'api.test'])('rejects the API URL %s', (configuredUrl) => {
    expect(() => getApiUrl(configuredUrl)).toThrow('EXPO_PUBLIC_API_URL');
  });
});

describe('crash reporter', () => {
  test('does not start without an API key', () => {
    const crashReporter = createCrashReporter(undefined);

    crashReporter.startReporting();
    crashReporter.reportError(new Error('Render failed'));

    expect(Bugsnag.start).not.toHaveBeenCalled();
  });

  test('sends an error without identifiers, positions or search text', async () => {
    const url = 'https://app.test/places?q=secret&lat=45.899';
    const sentEvent = new Promise((resolve) => {
      Bugsnag.start.mockImplementation(({ onError }) => ({
        notify: (error) => {
          const event = {
            errors: [{ errorMessage: error.message, stacktrace: [{ file: url }] }],
            context: url,
            request: { url, referer: url },
            device: { id: 'device-id', osName: 'android' },
            user: { id: 'device-id' },
            setUser: (id) => (event.user = { id }),
          };
          onError(event);
          resolve(event);
        },
      }));
    });
    const crashReporter = createCrashReporter('api-key');

    crashReporter.startReporting();
    crashReporter.reportError(new Error(`Loading ${url} failed`));

    const event = await sentEvent;
    expect(event.errors[0].errorMessage).toBe('Loading https://app.test/places failed');
    expect(JSON.stringify(event)).not.toMatch(/secret|45\.899|device-id/);
    expect(Bugsnag.start).toHaveBeenCalledWith(
      expect.objectContaining({ autoTrackSessions: false, enabledBreadcrumbTypes: [] }),
    );
  });
});
