import {useIsOffline} from '../../src/hooks/useIsOffline';
import {Button} from './Button';
import {ErrorState} from './ErrorState';
import styles from './QueryBoundary.module.css';
import {Skeleton} from './Skeleton';

/** Shows `children(data)` whenever there is data, and warns if refreshing it failed. */
export function QueryBoundary({query, skeleton = <Skeleton />, children}) {
  const {currentData, error, isFetching, refetch} = query;
  const isOffline = useIsOffline();

  if (currentData === undefined || error?.status === 404) {
    return error ? (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    ) : (
      skeleton
    );
  }
  return (
    <>
      {error && !isFetching && !isOffline && (
        <div role="alert" className={styles.staleWarning}>
          This may be out of date.
          <Button variant="text" onClick={() => refetch()}>
            Retry
          </Button>
        </div>
      )}
      {children(currentData)}
    </>
  );
}
