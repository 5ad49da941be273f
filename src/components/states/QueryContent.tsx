import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ScrollContent } from '../layout/ScrollContent';

import { QueryFallback } from './QueryFallback';
import { CardSkeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactElement;
  children(data: Data): ReactNode;
}

/** The body of a screen that shows one query. Cached data stays visible when a refetch fails. */
export function QueryContent<Data>({
  query,
  skeleton = <CardSkeleton cardCount={3} bodyHeight={64} />,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <ScrollContent>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollContent>
  );
}
