import type { ManeuverType } from '@vadrouille/domain/routing/route';

import type { IconName } from '@/theme/icons';

export const MANEUVER_ICONS: Record<ManeuverType, IconName> = {
  depart: 'trip-origin',
  straight: 'straight',
  slight_right: 'turn-slight-right',
  right: 'turn-right',
  sharp_right: 'turn-sharp-right',
  slight_left: 'turn-slight-left',
  left: 'turn-left',
  sharp_left: 'turn-sharp-left',
  u_turn: 'u-turn-left',
  keep_right: 'fork-right',
  keep_left: 'fork-left',
  // Material's `ramp-*` icons depict joining a road, not leaving it.
  ramp_right: 'turn-slight-right',
  ramp_left: 'turn-slight-left',
  merge: 'merge',
  // Material's `roundabout-*` icons depict one particular exit.
  roundabout: 'rotate-left',
  roundabout_exit: 'turn-slight-right',
  ferry: 'directions-boat',
  stairs: 'stairs',
  elevator: 'elevator',
  arrive: 'sports-score',
};
