import {StyleSheet, View} from 'react-native';

import {useGetTasteProfileQuery} from '../../api';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {spacing} from '../../theme';
import {TASTE_STYLES} from '../../utils/tasteStyles';
import {TasteForm} from './TasteForm';

function TasteSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="70%" height={44} />
      {Object.keys(TASTE_STYLES).map(name => (
        <Skeleton key={name} width="31.5%" isSquare />
      ))}
      <Skeleton width="70%" height={22} />
      <Skeleton height={80} />
    </View>
  );
}

export function YourTasteScreen() {
  const query = useGetTasteProfileQuery();
  return (
    <Screen
      header={<ScreenHeader title="Your taste" hasDivider />}
      offlineMessage="You’re offline. Reconnect to save.">
      <QueryBoundary query={query} skeleton={<TasteSkeleton />}>
        {profile => <TasteForm profile={profile} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xl,
    padding: spacing.gutter,
  },
});
