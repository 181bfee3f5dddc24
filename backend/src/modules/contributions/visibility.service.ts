import type { CheckReason, CheckResult } from '@vadrouille/domain/contributions/check-reason';
import type { Contribution, HiddenReason } from '@vadrouille/domain/contributions/contribution';
import type { VoteTarget } from '@vadrouille/domain/votes/vote';

import { ForbiddenError, InvalidInputError, NotFoundError } from '../../http/http-error';
import type { Database } from '../../infrastructure/database/database';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { checkContent, type CheckDependencies } from '../content-check/check-content';
import { findPlaceStatus, findPublishedPlace } from '../places/places.service';
import { listLocalityNames } from '../towns/gazetteer.service';
import {
  listRemovalReasons,
  recordApproval,
  recordHidingByFlags,
  recordRemoval,
} from './removals.service';
import {
  dismissFlags,
  lockVoteTarget,
  setVisibility,
  type VoteTargetRow,
} from './votes.repository';

export { deleteDismissedFlags, lockVoteTarget, type VoteTargetRow } from './votes.repository';

export type Visibility = Pick<Contribution, 'status' | 'hiddenReason' | 'checkReasons'>;

const VISIBLE: Visibility = { status: 'visible', hiddenReason: null, checkReasons: [] };

export function getVisibilityAfterCheck({ verdict, reasons }: CheckResult): Visibility {
  if (verdict === 'approve') return VISIBLE;
  return { status: 'hidden', hiddenReason: 'check', checkReasons: reasons };
}

export async function isContentPublic(database: Database, row?: VoteTargetRow): Promise<boolean> {
  if (row?.status !== 'visible') return false;
  if (row.isStandalone) return true;
  return row.placeId !== null && (await findPlaceStatus(database, row.placeId)) === 'published';
}

/** Throws 403 for another user's content, or 404 when that content is not public. */
export async function lockOwnContent(
  transaction: Database,
  target: VoteTarget,
  userId: string,
): Promise<VoteTargetRow> {
  const { targetType, targetId } = target;
  const row = await lockVoteTarget(transaction, target);
  if (row?.userId === userId) return row;
  if (!(await isContentPublic(transaction, row))) throw new NotFoundError(targetType, targetId);
  throw new ForbiddenError('not_author', `${targetType} (${targetId}) belongs to another user`);
}

/** Adds `reasons` to content hidden by the check. Content hidden in another way stays as it is. */
export async function hideContentByCheck(
  transaction: Database,
  target: VoteTarget,
  reasons: CheckReason[],
): Promise<void> {
  const row = reasons.length > 0 && (await lockVoteTarget(transaction, target));
  if (!row || (row.status === 'hidden' && row.hiddenReason !== 'check')) return;
  const checkReasons = [...new Set([...reasons, ...row.checkReasons])];
  await setVisibility(transaction, target, {
    status: 'hidden',
    hiddenReason: 'check',
    checkReasons,
  });
}

/** Call it in the transaction that stores or edits `target`, so that no author undoes a removal. */
export async function hideResentContent(transaction: Database, target: VoteTarget): Promise<void> {
  await hideContentByCheck(transaction, target, await listRemovalReasons(transaction, target));
}

export async function hideContent(
  transaction: Database,
  target: VoteTarget,
  hiddenReason: Exclude<HiddenReason, 'check'>,
): Promise<void> {
  const recordHiding = hiddenReason === 'flags' ? recordHidingByFlags : recordRemoval;
  await recordHiding(transaction, target);
  await setVisibility(transaction, target, { status: 'hidden', hiddenReason });
}

/** Makes `target` visible. Its current flags never count again. */
export async function restoreContent(transaction: Database, target: VoteTarget): Promise<void> {
  await recordApproval(transaction, target);
  await setVisibility(transaction, target, VISIBLE);
  await dismissFlags(transaction, target);
}

/** Checks a review or a reply. A rejected `text` is a 422, so that its author can correct it. */
export async function checkText(
  dependencies: CheckDependencies & Pick<ServerDependencies, 'database'>,
  text: string,
  placeId: string | undefined,
): Promise<Visibility> {
  const { database } = dependencies;
  const place = placeId && (await findPublishedPlace(database, placeId));
  const localityNames = place ? await listLocalityNames(database, place) : [];
  const result = await checkContent(dependencies, { text, localityNames });
  if (result.verdict !== 'reject') return getVisibilityAfterCheck(result);
  const [reason = 'check_failed'] = result.reasons;
  throw new InvalidInputError(`text was rejected (${reason})`, { text: reason });
}
