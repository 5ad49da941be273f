import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { describeError } from '../../services/http/apiError';
import { Button } from '../Button';

import { EmptyState } from './EmptyState';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch(): unknown };
  skeleton: ReactElement;
}

/** What a screen shows while `query` has no data: loading, offline or error. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const { connection } = useServices();
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title="Waiting for a connection"
        message="This will load as soon as you're back online."
      >
        <Button label="Retry" variant="secondary" onPress={connection.probeServer} />
      </EmptyState>
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="That didn't load"
        message={describeError(query.error)}
      >
        <Button label="Retry" variant="secondary" onPress={query.refetch} />
      </EmptyState>
    );
  }
  return skeleton;
}
