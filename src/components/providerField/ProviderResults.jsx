import {StyleSheet, View} from 'react-native';

import {api, getErrorMessage, useSearchProvidersQuery} from '../../api';
import {spacing} from '../../theme';
import {Button} from '../Button';
import {FieldError} from '../FieldError';
import {ListRow} from '../ListRow';
import {RowSkeleton} from '../skeleton/RowSkeleton';
import {SkeletonGroup} from '../skeleton/SkeletonGroup';
import {ProviderRow} from './ProviderRow';

// A result for each keystroke would evict other queries from the persisted cache.
api.enhanceEndpoints({endpoints: {searchProviders: {keepUnusedDataFor: 0}}});

export function ProviderResults({search, onSelect, onAdd}) {
  // `data` holds the previous results while the next ones load.
  const {
    data: providers,
    error,
    isFetching,
    refetch,
  } = useSearchProvidersQuery({search});

  if (error) {
    return (
      <View style={styles.status}>
        <FieldError message={getErrorMessage(error)} />
        <Button
          variant="link"
          label="Retry"
          isLoading={isFetching}
          onPress={() => refetch()}
        />
      </View>
    );
  }
  if (!providers) {
    return (
      <SkeletonGroup style={styles.status}>
        <RowSkeleton />
      </SkeletonGroup>
    );
  }
  return (
    <>
      {providers.map(provider => (
        <ProviderRow
          key={provider.id}
          provider={provider}
          onPress={() => onSelect(provider)}
        />
      ))}
      <ListRow
        icon="plus"
        tone="neutral"
        title={`Add “${search}”`}
        subtitle={
          providers.length > 0
            ? 'If it’s none of these'
            : 'It’s not on our list yet'
        }
        onPress={onAdd}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {minHeight: 56, paddingVertical: spacing.sm},
});
