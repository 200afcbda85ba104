import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AdviceList} from '../../components/AdviceList';
import {Headline} from '../../components/Headline';
import {Text} from '../../components/Text';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {DealCard} from './DealCard';

function describeBaseline({monthlyCostPence, providerName, isOffer}) {
  const price = `${formatPence(Number(monthlyCostPence))} a month`;
  if (!providerName) {
    return `You pay ${price}.`;
  }
  return isOffer
    ? `${providerName}’s offer averages ${price}.`
    : `You pay ${providerName} ${price}.`;
}

export function DealList({plan, comparison: {results, advice}, onRefresh}) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: spacing.lg + insets.bottom},
      ]}>
      <Headline
        title={formatCount(results.length, 'cheaper plan')}
        subtitle={describeBaseline(plan)}
      />
      <AdviceList advice={advice} />
      {results.map((result, index) => (
        <DealCard key={result.deal.id} isCheapest={index === 0} {...result} />
      ))}
      <Text variant="caption" color="textMuted">
        Ranked by average monthly cost over the minimum term, with set-up costs
        and stated price rises included. We don’t cover the whole market, and
        not every plan is sold at every address.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.gutter},
});
