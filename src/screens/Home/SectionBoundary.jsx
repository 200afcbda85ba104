import {StyleSheet} from 'react-native';

import {getErrorMessage} from '../../api';
import {Banner} from '../../components/Banner';
import {QueryBoundary} from '../../components/QueryBoundary';
import {spacing} from '../../theme';

/** A QueryBoundary whose error is a banner, so that the rest of Home stays usable. */
export function SectionBoundary({query, errorTitle, ...props}) {
  if (query.currentData === undefined && query.error) {
    return (
      <Banner
        icon="cloud-alert-outline"
        title={errorTitle}
        message={getErrorMessage(query.error)}
        actionLabel={query.isFetching ? 'Trying…' : 'Retry'}
        onPress={() => query.refetch()}
        style={styles.banner}
      />
    );
  }
  return <QueryBoundary query={query} {...props} />;
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.gutter},
});
