import type { Challenge } from '@vadrouille/domain/challenges/challenge';
import { getChallengeStatus } from '@vadrouille/domain/challenges/schedule';
import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';

import { NotFoundError } from '../../http/http-error';
import { createPage, getCreationKey, getCreationRange } from '../../http/pagination';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { convertUploadRow, createUploadPage } from '../photos/photos.service';
import type { PhotoRow } from '../photos/photos.sql';
import { advanceSchedule, getChallengeRow } from './challenge-schedule.service';
import {
  type ChallengeFilter,
  findLastStartedChallenge,
  listChallengeRows,
} from './challenges.repository';
import type { ChallengeRow } from './challenges.tables';
import { listEntryRows, listWinnerAndViewerEntries } from './entries.repository';

export type ChallengeDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'authSecret'>;

function convertChallengeRow(
  dependencies: ChallengeDependencies,
  row: ChallengeRow,
  entries: PhotoRow[],
  viewerId?: string,
): Challenge {
  const winner = entries.find(({ id, status }) => id === row.winnerPhotoId && status === 'visible');
  const viewerEntry = entries.find(
    ({ challengeId, userId }) => challengeId === row.id && userId === viewerId,
  );
  const status = getChallengeStatus(row, dependencies.clock.getNow());
  return {
    id: row.id,
    month: row.month,
    theme: { fr: row.themeFr, en: row.themeEn },
    rules: { fr: row.rulesFr, en: row.rulesEn },
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    status,
    isResultPending: status === 'closed' && !row.isResultRecorded,
    winner: winner ? convertUploadRow(dependencies, winner) : null,
    winningVoteCount: row.winningVoteCount,
    viewerEntry: viewerEntry ? convertUploadRow(dependencies, viewerEntry) : null,
  };
}

/** Without `id`, returns the challenge that started last: the open one, if any. */
export async function getChallenge(
  dependencies: ChallengeDependencies,
  { id, viewerId }: { id?: string; viewerId?: string } = {},
): Promise<Challenge> {
  const { database, clock } = dependencies;
  await advanceSchedule(dependencies);
  const row = id
    ? await getChallengeRow(database, id)
    : await findLastStartedChallenge(database, clock.getNow());
  if (!row) throw new NotFoundError('challenge', 'current');
  const entries = await listWinnerAndViewerEntries(database, [row], viewerId);
  return convertChallengeRow(dependencies, row, entries, viewerId);
}

export async function listChallenges(
  dependencies: ChallengeDependencies,
  filter: ChallengeFilter,
  query: PageQuery,
  viewerId?: string,
): Promise<Page<Challenge>> {
  const { database } = dependencies;
  await advanceSchedule(dependencies);
  const rows = await listChallengeRows(database, filter, getCreationRange(query));
  const entries = await listWinnerAndViewerEntries(database, rows, viewerId);
  return createPage(rows, {
    ...query,
    getKey: ({ id, startsAt }) => getCreationKey({ id, createdAt: startsAt }),
    convertRow: (row) => convertChallengeRow(dependencies, row, entries, viewerId),
  });
}

export async function listEntries(
  dependencies: ChallengeDependencies,
  challengeId: string,
  query: PageQuery,
  viewerId?: string,
): Promise<Page<UploadedPhoto>> {
  const { id } = await getChallengeRow(dependencies.database, challengeId);
  const rows = await listEntryRows(dependencies.database, id, getCreationRange(query), viewerId);
  return createUploadPage(dependencies, rows, query);
}
