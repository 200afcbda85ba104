import {Banner} from '../../components/Banner';
import {SkeletonGroup} from '../../components/skeleton/SkeletonGroup';

/** Like QueryBoundary, with a one-line error that suits one section of a screen. */
export function SectionQueryBoundary({
  query,
  errorMessage,
  errorStyle,
  skeleton,
  children,
}) {
  if (query.currentData) {
    return children(query.currentData);
  }
  return query.error && !query.isFetching ? (
    <Banner
      tone="neutral"
      icon="cloud-alert-outline"
      message={errorMessage}
      actionLabel="Retry"
      onPress={() => query.refetch()}
      style={errorStyle}
    />
  ) : (
    <SkeletonGroup>{skeleton}</SkeletonGroup>
  );
}
