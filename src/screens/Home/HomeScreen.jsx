import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {
  useGetStoreQuery,
  useListCategoriesQuery,
  useListConversationsQuery,
} from '../../api';
import {IconButton} from '../../components/IconButton';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {CategoryTiles} from './CategoryTiles';
import {FirstSearchPrompt} from './FirstSearchPrompt';
import {HomeBanners} from './HomeBanners';
import {NotificationsButton} from './NotificationsButton';
import {SearchChips} from './SearchChips';
import {SearchField} from './SearchField';
import {Shortcuts} from './Shortcuts';
import {WeeklyPicks} from './WeeklyPicks';

const RECENT_SEARCH_COUNT = 4;

export function HomeScreen({navigation}) {
  const scrollRef = useRef(null);
  const storeQuery = useGetStoreQuery();
  const categoriesQuery = useListCategoriesQuery();
  const conversationsQuery = useListConversationsQuery({
    limit: RECENT_SEARCH_COUNT,
  });
  const conversations = conversationsQuery.currentData?.items;
  const refreshControl = useRefreshControl(() =>
    Promise.all(
      [storeQuery, categoriesQuery, conversationsQuery].map(query =>
        query.refetch(),
      ),
    ),
  );

  useScrollToTop(scrollRef);

  const header = (
    <View style={styles.header}>
      <Logo />
      <View style={styles.headerActions}>
        <NotificationsButton />
        <IconButton
          icon="account-outline"
          label="Settings"
          fill="surface"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );

  return (
    <Screen header={header}>
      <SearchField />
      <ScrollView
        ref={scrollRef}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}>
        <View style={styles.prompts}>
          <SearchChips conversations={conversations} />
          <HomeBanners />
          {conversations?.length === 0 && <FirstSearchPrompt />}
        </View>
        <WeeklyPicks query={storeQuery} />
        <CategoryTiles query={categoriesQuery} />
        <Shortcuts />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
  },
  headerActions: {flexDirection: 'row', gap: spacing.sm},
  content: {gap: spacing.lg, paddingBottom: spacing.xl},
  prompts: {gap: spacing.md, paddingHorizontal: spacing.gutter},
});
