import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {useStartTasteTestMutation} from '../../api';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {radii, spacing} from '../../theme';
import {TasteTestSteps} from './TasteTestSteps';

function PairSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={4} />
      <Skeleton width="60%" height={32} style={styles.titleSkeleton} />
      <Skeleton width="80%" isSquare radius={radii.card} />
      <Skeleton width="80%" isSquare radius={radii.card} />
    </View>
  );
}

export function TasteTestScreen({navigation}) {
  const [startTest, {data: test, error}] = useStartTasteTestMutation();

  useEffect(() => {
    startTest();
  }, [startTest]);

  if (test?.pair) {
    return <TasteTestSteps firstPair={test.pair} pairCount={test.pairCount} />;
  }
  return (
    <Screen
      header={<ScreenHeader isModal title="Taste test" />}
      offlineMessage="You’re offline. Reconnect to take the test.">
      <QueryBoundary
        query={{currentData: test, error, refetch: startTest}}
        skeleton={<PairSkeleton />}>
        {() => (
          <EmptyState
            icon="palette-outline"
            title="Not enough to compare yet"
            message="Our shops don’t yet stock enough styles for the test. Choose yours by hand instead.">
            <Button
              label="Choose your styles"
              onPress={() => navigation.popTo('YourTaste')}
            />
          </EmptyState>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  titleSkeleton: {marginVertical: spacing.xs},
});
