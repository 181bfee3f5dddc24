import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

const ACCOUNT_KEY = ['me'];
const MODERATION_KEY = ['moderation'];
const CHALLENGES_KEY = ['challenges'];
const DANGERS_KEY = ['dangers'];
const EXPLORER_KEYS = [['explorer'], ['explorerContent']];
/** The queries that show a place's name, rating or cover photo. */
const PLACE_KEYS = [['places'], ['clusters'], ['weather', 'planB'], ['tripStopSearch']];
/** The queries that show a review or its reply count. */
const REVIEW_KEYS = [['reviews'], ['review'], ['reviewQueue'], ...EXPLORER_KEYS];
/** The queries that show anything that a user wrote. */
const CONTENT_KEYS = [...PLACE_KEYS, ...REVIEW_KEYS, ['replies'], CHALLENGES_KEY, DANGERS_KEY];

interface Invalidation {
  /** The lists from which the write is made. It stays pending until they are refetched. */
  awaitedKeys: QueryKey[];
  backgroundKeys: QueryKey[];
}

/** The query key prefixes that each kind of write outdates, whichever user or device makes it. */
const INVALIDATIONS = {
  review: {
    awaitedKeys: [ACCOUNT_KEY],
    backgroundKeys: [...PLACE_KEYS, ...REVIEW_KEYS, MODERATION_KEY],
  },
  reply: {
    awaitedKeys: [['replies']],
    backgroundKeys: [...REVIEW_KEYS, ACCOUNT_KEY, MODERATION_KEY],
  },
  photo: {
    awaitedKeys: [ACCOUNT_KEY, CHALLENGES_KEY],
    backgroundKeys: [...PLACE_KEYS, ...EXPLORER_KEYS, ['reviewQueue'], MODERATION_KEY],
  },
  submission: {
    awaitedKeys: [ACCOUNT_KEY],
    backgroundKeys: [...PLACE_KEYS, ...EXPLORER_KEYS, ['reviewQueue'], MODERATION_KEY],
  },
  // `updateCachedContent` patches the lists in place, since a refetch would reorder them.
  vote: { awaitedKeys: [], backgroundKeys: [['explorer'], ['review'], MODERATION_KEY] },
  // A vote whose flag hides its target.
  hiding: { awaitedKeys: [], backgroundKeys: [...CONTENT_KEYS, MODERATION_KEY] },
  danger: { awaitedKeys: [DANGERS_KEY], backgroundKeys: [MODERATION_KEY] },
  report: { awaitedKeys: [], backgroundKeys: [MODERATION_KEY] },
  challenge: { awaitedKeys: [MODERATION_KEY], backgroundKeys: [CHALLENGES_KEY, ...EXPLORER_KEYS] },
  decision: {
    awaitedKeys: [],
    backgroundKeys: [...CONTENT_KEYS, ['trail'], ACCOUNT_KEY, MODERATION_KEY],
  },
  block: { awaitedKeys: [ACCOUNT_KEY, ...EXPLORER_KEYS], backgroundKeys: CONTENT_KEYS },
  displayName: {
    awaitedKeys: [],
    backgroundKeys: [...CONTENT_KEYS, ACCOUNT_KEY, MODERATION_KEY],
  },
  inbox: { awaitedKeys: [['me', 'notifications']], backgroundKeys: [] },
  // Any write whose live event was missed while the connection was down.
  missedEvents: { awaitedKeys: [], backgroundKeys: [DANGERS_KEY, ACCOUNT_KEY, MODERATION_KEY] },
} satisfies Record<string, Invalidation>;

export type WriteKind = keyof typeof INVALIDATIONS;

declare module '@tanstack/react-query' {
  interface Register {
    /** A mutation that writes to the server declares `meta: { writeKind }`. */
    mutationMeta: { writeKind?: WriteKind };
  }
}

function matchesAnyKey({ queryKey }: Query, prefixes: QueryKey[]): boolean {
  return prefixes.some((prefix) => partialMatchKey(queryKey, prefix));
}

/** Invalidation alone reuses a query's first request, whose response may predate the write. */
async function refreshQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean,
): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/** Resolves once the `awaitedKeys` of `writeKind` are refetched. Never rejects. */
export function invalidateAfterWrite(
  queryClient: QueryClient,
  writeKind: WriteKind,
): Promise<void> {
  const { awaitedKeys, backgroundKeys } = INVALIDATIONS[writeKind];
  const isAwaited = (query: Query): boolean => matchesAnyKey(query, awaitedKeys);
  void refreshQueries(
    queryClient,
    (query) => matchesAnyKey(query, backgroundKeys) && !isAwaited(query),
  );
  return refreshQueries(queryClient, isAwaited);
}
