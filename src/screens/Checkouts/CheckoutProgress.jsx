import {StyleSheet, View} from 'react-native';

import {Headline} from '../../components/Headline';
import {ProgressBar} from '../../components/ProgressBar';
import {spacing} from '../../theme';

const COUNT_WORDS = {1: 'One', 2: 'Two', 3: 'Three', 4: 'Four', 5: 'Five'};

export function CheckoutProgress({counts: {unpaidCount, paidCount}}) {
  const totalCount = unpaidCount + paidCount;
  if (totalCount === 0) {
    return (
      <Headline
        title="That didn’t go through"
        subtitle="There’s nothing for you to pay."
      />
    );
  }
  return (
    <View style={styles.progress}>
      {unpaidCount === 0 ? (
        <Headline
          title="All paid"
          subtitle="Each shop will email your receipt."
        />
      ) : (
        <Headline
          title={`${COUNT_WORDS[unpaidCount] ?? unpaidCount} left to pay`}
          subtitle="You pay on each shop’s own site."
        />
      )}
      <ProgressBar
        label={`${paidCount} of ${totalCount} paid`}
        fraction={paidCount / totalCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({progress: {gap: spacing.md}});
