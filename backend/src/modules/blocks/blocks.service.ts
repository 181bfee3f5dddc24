import type { Author } from '@vadrouille/domain/contributions/author';
import type { CoverReplacements } from '@vadrouille/domain/explorers/block';
import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';

import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import { getPhotoUrl } from '../../infrastructure/images/photo-files';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { assertOtherExplorer } from '../users/users.service';
import {
  deleteBlock,
  insertBlock,
  listBlockedCoverRows,
  listBlockedUserRows,
} from './blocks.repository';
import type { Block } from './blocks.tables';

export { isBlocked } from './blocks.repository';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

export async function blockUser({ database, clock }: Dependencies, block: Block): Promise<void> {
  await assertOtherExplorer(database, block.blockedId, block.blockerId);
  await insertBlock(database, block, clock.getNow());
}

/** Succeeds when there is no such block. */
export function unblockUser({ database }: Dependencies, block: Block): Promise<void> {
  return deleteBlock(database, block);
}

export async function listBlockedUsers(
  { database }: Dependencies,
  blockerId: string,
  query: PageQuery,
): Promise<Page<Author>> {
  const rows = await listBlockedUserRows(database, blockerId, getCreationRange(query));
  return createPage(rows, { ...query, getKey: getCreationKey, convertRow: (row) => row });
}

export async function getCoverReplacements(
  { database }: Dependencies,
  blockerId: string,
): Promise<CoverReplacements> {
  const rows = await listBlockedCoverRows(database, blockerId);
  return Object.fromEntries(
    rows.map(({ photoId, replacementId }) => [
      getPhotoUrl(photoId, 'thumbnail'),
      replacementId && getPhotoUrl(replacementId, 'thumbnail'),
    ]),
  );
}
