import {useMemo} from 'react';
import {ActivityIndicator, FlatList, StyleSheet} from 'react-native';

import {flattenPages} from '../api';
import {useBottomInset} from '../hooks/useBottomInset';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {colors, spacing} from '../theme';
import {Button} from './Button';
import {QueryBoundary} from './QueryBoundary';

function getItemId(item) {
  return item.id;
}

function NextPageFooter({query}) {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label="Loading more" color={colors.primary} />
    );
  }
  if (query.hasNextPage) {
    return (
      <Button
        variant="link"
        label="Show more"
        onPress={() => query.fetchNextPage()}
      />
    );
  }
  return null;
}

/** A virtualised list of a `use…PagesQuery` result, with every state and pull to refresh. */
export function PagedList({
  query,
  skeleton,
  emptyState,
  ListComponent = FlatList,
  contentContainerStyle,
  progressViewOffset,
  ...listProps
}) {
  const items = useMemo(
    () => flattenPages(query.currentData),
    [query.currentData],
  );
  const paddingBottom = spacing.xl + useBottomInset();
  const refreshControl = useRefreshControl(query.refetch, progressViewOffset);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  function renderList() {
    if (items.length === 0 && !query.hasNextPage) {
      return emptyState;
    }
    return (
      <ListComponent
        data={items}
        keyExtractor={getItemId}
        // Rows then render only when their item or `renderItem` changes.
        strictMode
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        windowSize={7}
        refreshControl={refreshControl}
        ListFooterComponent={<NextPageFooter query={query} />}
        contentContainerStyle={[
          styles.content,
          {paddingBottom},
          contentContainerStyle,
        ]}
        {...listProps}
      />
    );
  }

  return (
    <QueryBoundary query={query} skeleton={skeleton}>
      {renderList}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.gutter},
});
