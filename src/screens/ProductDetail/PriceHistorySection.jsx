import {Badge} from '../../components/Badge';
import {Text} from '../../components/Text';
import {formatPence} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {PriceChart} from './PriceChart';
import {PriceWatchButton} from './PriceWatchButtons';
import {Section} from './Section';

function describeHistory({dayCount, lowestPence, highestPence}) {
  if (dayCount === 0) {
    return 'We’ve only just started tracking this price.';
  }
  const period = formatCount(dayCount, 'day');
  return lowestPence === highestPence
    ? `Steady at ${formatPence(lowestPence)} for ${period}.`
    : `Between ${formatPence(lowestPence)} and ${formatPence(highestPence)} over ${period}.`;
}

export function PriceHistorySection({product}) {
  const history = product.priceHistory;
  if (!history) {
    return null;
  }
  return (
    <Section
      title="Price history"
      badge={
        history.isAtLowest && (
          <Badge
            tone="success"
            icon="trending-down"
            label={`Lowest in ${formatCount(history.dayCount, 'day')}`}
          />
        )
      }>
      {history.dayCount > 0 && <PriceChart history={history} />}
      <Text color="textMuted">{describeHistory(history)}</Text>
      <PriceWatchButton product={product} />
    </Section>
  );
}
