import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useGetFeeRatesQuery} from '../../api';
import {Headline} from '../../components/Headline';
import {ListRow} from '../../components/ListRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {spacing} from '../../theme';
import {FeeRateCard} from './FeeRateCard';

const FEE_KINDS = ['shopping', 'dispute', 'bill', 'cancellation'];

const TERMS = [
  {
    icon: 'shield-check-outline',
    title: 'No success, no fee',
    subtitle:
      'Refunds, bills and cancellations cost nothing unless they succeed. A replacement or a voucher is free too.',
  },
  {
    icon: 'tag-outline',
    title: 'It’s already in the price',
    subtitle: 'The price on a product includes delivery and our fee.',
  },
  {
    icon: 'undo-variant',
    title: 'If a checkout fails, we refund it',
    subtitle:
      'Sold out, dearer or a broken link: you get that shop’s share of the fee back. Changing your mind once it’s ready isn’t refunded.',
  },
];

export function HowFeesWorkScreen() {
  const ratesQuery = useGetFeeRatesQuery();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Screen header={<ScreenHeader title="How fees work" />}>
      <QueryBoundary
        query={ratesQuery}
        skeleton={<CardListSkeleton cardCount={4} bodyHeight={36} />}>
        {rates => (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.content, {paddingBottom}]}>
            <Headline
              title="No subscription"
              subtitle="You pay a small fee when we help, and you always see it before you approve."
            />
            {FEE_KINDS.map(feeKind => (
              <FeeRateCard
                key={feeKind}
                feeKind={feeKind}
                rate={rates[feeKind]}
              />
            ))}
            <View style={styles.terms}>
              <Headline variant="heading" title="Good to know" />
              {TERMS.map(term => (
                <ListRow key={term.title} accessible {...term} />
              ))}
            </View>
          </ScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.gutter},
  terms: {gap: spacing.xs, marginTop: spacing.md},
});
