import type { RouteWarning } from '@vadrouille/domain/routing/route';

import type { IconName } from '@/theme/icons';

interface WarningStyle {
  icon: IconName;
  tone: 'danger' | 'warning' | 'info';
}

export const WARNING_STYLES: Record<RouteWarning, WarningStyle> = {
  tidal: { icon: 'waves', tone: 'danger' },
  closed_origin: { icon: 'block', tone: 'danger' },
  demanding_path: { icon: 'terrain', tone: 'danger' },
  restricted: { icon: 'schedule', tone: 'warning' },
  ferry: { icon: 'directions-boat', tone: 'info' },
  toll: { icon: 'toll', tone: 'info' },
  motorway: { icon: 'directions-car', tone: 'info' },
};
