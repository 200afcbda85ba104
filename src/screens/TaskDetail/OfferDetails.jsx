import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {PaymentMethodRow} from '../../components/PaymentMethodRow';
import {SplitRow} from '../../components/SplitRow';
import {Text} from '../../components/Text';
import {usePaymentMethod} from '../../hooks/usePaymentMethod';
import {spacing} from '../../theme';
import {
  buildComparisonArguments,
  formatAnnualRise,
  formatSetupCost,
  formatTerm,
} from '../../utils/deals';
import {formatPence} from '../../utils/money';
import {formatSavingPeriod} from '../../utils/tasks';
import {PanelInset} from './StatusPanel';

const AMOUNT_SUFFIXES = {
  lower_price: 'a month',
  refund: 'refund',
  voucher: 'voucher',
  exit_fee: 'exit fee',
};

function OfferAmount({offer, monthlyCostPence}) {
  if (offer.kind === 'replacement') {
    return <Text variant="display">A replacement</Text>;
  }
  return (
    <View accessible>
      <View style={styles.amount}>
        <Text variant="display">{formatPence(offer.amountPence)}</Text>
        <Text>{AMOUNT_SUFFIXES[offer.kind]}</Text>
        {offer.kind === 'lower_price' && (
          <Text
            aria-label={`instead of ${formatPence(monthlyCostPence)}`}
            color="textMuted"
            style={styles.oldPrice}>
            {formatPence(monthlyCostPence)}
          </Text>
        )}
      </View>
      {offer.yearlySavingPence > 0 && (
        <Text variant="label" color="success">
          {formatPence(offer.yearlySavingPence)} less{' '}
          {formatSavingPeriod(offer)}
        </Text>
      )}
      {offer.yearlySavingPence < 0 && (
        <Text variant="label" color="error">
          {formatPence(-offer.yearlySavingPence)} more in the first year
        </Text>
      )}
    </View>
  );
}

function PriceTerms({offer}) {
  const {termMonths, annualRisePence, setupPence, totalPence} = offer;
  return (
    <>
      <DetailRow
        label="New minimum term"
        value={termMonths ? formatTerm(termMonths) : 'None stated'}
        valueWeight="bold"
      />
      <DetailRow
        label="Price rises"
        value={formatAnnualRise(annualRisePence)}
      />
      <DetailRow label="Set-up cost" value={formatSetupCost(setupPence)} />
      <DetailRow
        label={termMonths ? 'Total over the term' : 'Total over a year'}
        value={formatPence(totalPence)}
      />
    </>
  );
}

function SwitchingComparison({task, offer}) {
  const navigation = useNavigation();

  function openComparison() {
    navigation.navigate('CompareDeals', {
      ...buildComparisonArguments({
        ...task,
        sector: task.provider.sector,
        monthlyCostPence: offer.averageMonthlyPence,
      }),
      providerName: task.provider.name,
      isOffer: true,
    });
  }

  return (
    <SplitRow
      trailing={
        <Button
          variant="link"
          label="Compare"
          onPress={openComparison}
          style={styles.compare}
        />
      }>
      <Text>
        Switching could cost {formatPence(offer.switchingSavingPence)} less
        overall.
      </Text>
    </SplitRow>
  );
}

export function OfferDetails({task}) {
  const navigation = useNavigation();
  const {needsPaymentMethod} = usePaymentMethod();
  const {offer, body} = task.decision;
  return (
    <>
      <OfferAmount offer={offer} monthlyCostPence={task.monthlyCostPence} />
      {/* Only a bill's offer is what the user asked for; any other needs its consequence. */}
      {task.type !== 'bill' && <Text>{body}</Text>}
      <PanelInset>
        {offer.kind === 'lower_price' && <PriceTerms offer={offer} />}
        <DetailRow
          label="Our one-off fee"
          value={offer.feePence > 0 ? formatPence(offer.feePence) : 'None'}
        />
      </PanelInset>
      {offer.switchingSavingPence > 0 && (
        <SwitchingComparison task={task} offer={offer} />
      )}
      {needsPaymentMethod && (
        <PaymentMethodRow
          feePence={offer.feePence}
          onPress={() => navigation.navigate('AddCard')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  oldPrice: {textDecorationLine: 'line-through'},
  compare: {marginVertical: -spacing.md},
});
