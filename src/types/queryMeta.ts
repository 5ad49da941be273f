import type { ChangedResource } from '../generated';

export type QueryMeta = {
  /** The query is refetched when one of these resources changes. */
  changedBy?: ChangedResource[];
  /** Written to unencrypted storage for offline use. Never set on private data. */
  isPersisted?: boolean;
};

export type MutationMeta = {
  /** Queries that are `changedBy` one of these are refetched when the mutation settles. */
  changes?: ChangedResource[];
  /** The caller displays the error, so no toast is shown. */
  hasInlineError?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryMeta;
    mutationMeta: MutationMeta;
  }
}
