import type { Coordinates } from '../geo/coordinates';
import { clampValue } from '../math/clamp-value';
import type { Checkpoint } from './checkpoint';
import type { PositionFix } from './position-fix';
import {
  BACKWARD_TOLERANCE_M,
  CORRECTION_STEP_M,
  FIX_GAP_M,
  MAX_SMOOTHED_CORRECTION_M,
  OFF_ROUTE_FIX_COUNT,
  WRONG_WAY_RECOVERY_M,
  WRONG_WAY_THRESHOLD_M,
} from './thresholds';

export interface NavigationState extends Checkpoint {
  /** The last accurate fix. */
  fix: PositionFix | null;
  /** The position that `candidates` match. */
  matchedPosition: Coordinates | null;
  /** The distances along the line at which a trail can end. */
  endsM: number[];
  offRouteFixCount: number;
  /** Progress recently lost by going backward. */
  backtrackM: number;
  isWrongWay: boolean;
  hasArrived: boolean;
}

export function isOffRoute({ offRouteFixCount }: NavigationState): boolean {
  return offRouteFixCount >= OFF_ROUTE_FIX_COUNT;
}

/** Ignores backward noise, and spreads a small correction of the match over several fixes. */
export function smoothProgressM(state: NavigationState, matchM: number, movedM: number): number {
  const { progressM, direction } = state;
  const advanceM = direction * (matchM - progressM);
  const correctionM = clampValue(0, advanceM, advanceM + BACKWARD_TOLERANCE_M);
  const isJoining = state.joinedAtM === null || state.offRouteFixCount > 0 || movedM > FIX_GAP_M;
  if (isJoining || Math.abs(correctionM) > MAX_SMOOTHED_CORRECTION_M) return matchM;
  const maxStepM = movedM + CORRECTION_STEP_M;
  return progressM + direction * clampValue(correctionM, -maxStepM, maxStepM);
}

/** `advanceM` is the change of progress in the direction of travel. */
export function updateWrongWay(
  state: NavigationState,
  advanceM: number,
  movedM: number,
): Pick<NavigationState, 'backtrackM' | 'isWrongWay'> {
  if (isOffRoute(state)) return { backtrackM: 0, isWrongWay: false };
  const lostM = Math.min(-advanceM, movedM);
  const backtrackM = clampValue(state.backtrackM + lostM, 0, WRONG_WAY_THRESHOLD_M);
  const thresholdM = WRONG_WAY_THRESHOLD_M - (state.isWrongWay ? WRONG_WAY_RECOVERY_M : 0);
  return { backtrackM, isWrongWay: backtrackM >= thresholdM };
}
