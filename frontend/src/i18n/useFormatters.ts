import type { Locale } from '@vadrouille/domain/i18n/locale';
import type { UnitSystem } from '@vadrouille/domain/units/unit-system';

import { usePreferences } from '@/services/preferences';

import { createFormatters, type Formatters } from './formatters';
import { useLocale } from './useLocale';

const formattersCache: Partial<Record<`${Locale}-${UnitSystem}`, Formatters>> = {};

function getFormatters(locale: Locale, units: UnitSystem): Formatters {
  return (formattersCache[`${locale}-${units}`] ??= createFormatters(locale, units));
}

export function useFormatters(): Formatters {
  return getFormatters(useLocale(), usePreferences().units);
}
