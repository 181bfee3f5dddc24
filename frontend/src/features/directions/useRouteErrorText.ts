import { MAX_ROUTE_SPAN_M } from '@vadrouille/domain/routing/limits';
import { ROUTE_ERROR_CODES, type TravelMode } from '@vadrouille/domain/routing/route';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/i18n/useErrorText';
import { useFormatters } from '@/i18n/useFormatters';
import { ApiError, isConnectionError } from '@/services/api/ApiError';

/** Returns a function that describes a failure of `GET /route`. */
export function useRouteErrorText(): (error: Error, mode: TravelMode) => string {
  const { t } = useTranslation('directions');
  const { formatDistance } = useFormatters();
  const { describeError } = useErrorText();

  return function describeRouteError(error, mode): string {
    if (isConnectionError(error)) return t('errors.connection');
    if (!(error instanceof ApiError)) return describeError(error);
    const code = ROUTE_ERROR_CODES.find((routeCode) => routeCode === error.code);
    if (code === 'no_route') return t(`errors.no_route.${error.fields.to ? 'to' : 'from'}`);
    if (code === 'route_too_long') {
      return t(`errors.${code}.${mode}`, { limit: formatDistance(MAX_ROUTE_SPAN_M[mode] / 1000) });
    }
    if (code === 'route_unconnected') return t(`errors.${code}.${mode}`);
    return code ? t(`errors.${code}`) : describeError(error);
  };
}
