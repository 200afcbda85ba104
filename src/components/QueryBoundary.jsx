import {ErrorState} from './ErrorState';
import {SkeletonGroup} from './skeleton/SkeletonGroup';

/**
 * Shows an RTK Query result: `children(data)` whenever there is data, cached data
 * included; otherwise the error with Retry, or `skeleton` while loading.
 */
export function QueryBoundary({query, skeleton, children}) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        isRetrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
