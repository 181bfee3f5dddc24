import type { Locale } from '@vadrouille/domain/i18n/locale';
import type { Trail } from '@vadrouille/domain/trails/trail';
import type { UnitSystem } from '@vadrouille/domain/units/unit-system';

import type { Formatters } from '@/i18n/formatters';

import type { StepText } from '../useStepTexts';
import type { Waypoint } from '../useWaypoints';

export interface SheetContent {
  name: string;
  subtitles: readonly (string | undefined)[];
  trail: Trail;
  statistics: readonly { label: string; value: string | null }[];
  notes: readonly string[];
  trailheadText: string | undefined;
  waypoints: readonly Waypoint[];
  steps: readonly StepText[];
  credits: readonly string[];
  locale: Locale;
  units: UnitSystem;
  formatters: Formatters;
  resolveApiUrl: (path: string) => string;
}
