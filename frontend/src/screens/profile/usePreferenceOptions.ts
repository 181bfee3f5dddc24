import type { Locale } from '@vadrouille/domain/i18n/locale';
import { UNIT_SYSTEMS, type UnitSystem } from '@vadrouille/domain/units/unit-system';
import { useTranslation } from 'react-i18next';

import type { ListOption } from '@/components/ui/OptionList';
import { createFormatters } from '@/i18n/formatters';
import { useDeviceLocale } from '@/i18n/useDeviceLocale';
import { useLocale } from '@/i18n/useLocale';
import {
  APPEARANCE_PREFERENCES,
  LANGUAGE_PREFERENCES,
  type Preferences,
} from '@/services/preferences';
import type { IconName } from '@/theme/icons';

type PreferenceOptions = { [Name in keyof Preferences]: ListOption<Preferences[Name]>[] };

const APPEARANCE_ICONS: Record<Preferences['appearance'], IconName> = {
  system: 'brightness-auto',
  light: 'light-mode',
  dark: 'dark-mode',
};

function formatUnitExamples(locale: Locale, units: UnitSystem): string {
  const { formatDistance, formatElevation, formatTemperature } = createFormatters(locale, units);
  return [formatDistance(12), formatElevation(850), formatTemperature(20)].join(' · ');
}

export function usePreferenceOptions(): PreferenceOptions {
  const { t } = useTranslation('profile');
  const locale = useLocale();
  const deviceLocale = useDeviceLocale();
  return {
    language: LANGUAGE_PREFERENCES.map((value) => ({
      value,
      label: t(`language.${value}`),
      description: value === 'system' ? t(`language.${deviceLocale}`) : undefined,
    })),
    units: UNIT_SYSTEMS.map((value) => ({
      value,
      label: t(`units.${value}`),
      description: formatUnitExamples(locale, value),
    })),
    appearance: APPEARANCE_PREFERENCES.map((value) => ({
      value,
      label: t(`appearance.${value}`),
      icon: APPEARANCE_ICONS[value],
    })),
  };
}
