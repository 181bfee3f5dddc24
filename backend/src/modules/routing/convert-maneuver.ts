import { MANEUVER_TYPES, type Maneuver, type ManeuverType } from '@vadrouille/domain/routing/route';

import type { ValhallaManeuver } from './engine/valhalla-api';

/** The values of `DirectionsLeg.Maneuver.Type`, in directions.proto. Any other is `straight`. */
const VALHALLA_TYPES: Partial<Record<ManeuverType, number[]>> = {
  depart: [1, 2, 3],
  arrive: [4, 5, 6],
  slight_right: [9],
  right: [10],
  sharp_right: [11],
  u_turn: [12, 13],
  sharp_left: [14],
  left: [15],
  slight_left: [16],
  ramp_right: [18, 20],
  ramp_left: [19, 21],
  keep_right: [23],
  keep_left: [24],
  merge: [25, 37, 38],
  roundabout: [26],
  roundabout_exit: [27],
  ferry: [28],
  elevator: [39],
  stairs: [40, 41],
};

/** Valhalla's phrases that are ungrammatical, or that suggest another maneuver. */
const TEXT_CORRECTIONS: Record<string, string> = {
  '1er sortie': '1re sortie',
  'Gardez la route': 'Continuez tout droit',
  'Tournez tout de suite': 'Tournez franchement',
  'Move left': 'Bear left',
  'Move right': 'Bear right',
};
const CORRECTED_PATTERN = new RegExp(Object.keys(TEXT_CORRECTIONS).join('|'), 'g');

function correctText(text: string): string {
  return text.replace(CORRECTED_PATTERN, (phrase) => TEXT_CORRECTIONS[phrase] ?? phrase);
}

export function convertManeuver(
  maneuver: ValhallaManeuver,
  distanceM: number,
  durationS: number,
): Maneuver {
  const spokenInstruction = maneuver.verbal_pre_transition_instruction ?? maneuver.instruction;
  return {
    type:
      MANEUVER_TYPES.find((type) => VALHALLA_TYPES[type]?.includes(maneuver.type)) ?? 'straight',
    instruction: correctText(maneuver.instruction),
    geometryIndex: maneuver.begin_shape_index,
    distanceM: Math.round(distanceM),
    durationS: Math.round(durationS),
    roundaboutExit: maneuver.roundabout_exit_count,
    spokenAlert: correctText(maneuver.verbal_transition_alert_instruction ?? spokenInstruction),
    spokenInstruction: correctText(spokenInstruction),
  };
}
