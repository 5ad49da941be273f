import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

// Android's AsyncStorage cannot read a value of about 2 MB, and a character takes up to 3 bytes.
const MAX_CHARACTER_COUNT = 600_000;
const MAX_PAGE_COUNT = 3;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages of a list, and the data of a query whose last refetch failed. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? {
            pages: data.pages.slice(0, MAX_PAGE_COUNT),
            pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
          }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serializes the most recently updated queries that fit in MAX_CHARACTER_COUNT. */
export function serializeCache(client: PersistedClient): string {
  let characterCount = 0;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(query => {
      characterCount += JSON.stringify(query).length;
      return characterCount <= MAX_CHARACTER_COUNT;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
