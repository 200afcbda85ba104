import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {SectorTile} from '../../components/SectorTile';
import {Text} from '../../components/Text';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {colors, radii, spacing} from '../../theme';
import {
  formatAllowance,
  formatAnnualRise,
  formatSetupCost,
  formatTerm,
} from '../../utils/deals';
import {formatPence} from '../../utils/money';

function DealTerms({deal}) {
  const allowance = formatAllowance(deal);
  return (
    <View style={styles.terms}>
      {allowance && (
        <DetailRow
          label={deal.speedMbps ? 'Speed' : 'Allowance'}
          value={allowance}
        />
      )}
      <DetailRow label="Minimum term" value={formatTerm(deal.termMonths)} />
      {deal.setupPence === 0 && deal.annualRisePence === 0 ? (
        <DetailRow label="Price rises, set-up cost" value="None" />
      ) : (
        <>
          <DetailRow
            label="Starts at"
            value={`${formatPence(deal.monthlyPence)} a month`}
          />
          <DetailRow
            label="Price rises"
            value={formatAnnualRise(deal.annualRisePence)}
          />
          <DetailRow
            label="Set-up cost"
            value={formatSetupCost(deal.setupPence)}
          />
        </>
      )}
      <DetailRow
        label="Total over the term"
        value={formatPence(deal.totalPence)}
      />
    </View>
  );
}

function DealPrice({deal, yearlySavingPence}) {
  return (
    <View accessible style={styles.fill}>
      <View style={styles.price}>
        <Text variant="title">{formatPence(deal.averageMonthlyPence)}</Text>
        <Text color="textMuted">
          {deal.averageMonthlyPence === deal.monthlyPence
            ? 'a month'
            : 'a month on average'}
        </Text>
      </View>
      <Text variant="label" color="success">
        {formatPence(yearlySavingPence)} less a year
      </Text>
    </View>
  );
}

export function DealCard({deal, yearlySavingPence, isCheapest}) {
  const openUrl = useOpenUrl();
  return (
    <Card style={isCheapest && styles.cheapest}>
      <View style={styles.row}>
        <SectorTile sector={deal.sector} />
        <View style={styles.fill}>
          <Text role="heading" variant="subheading">
            {deal.providerName}
          </Text>
          <Text color="textMuted">{deal.planName}</Text>
        </View>
      </View>
      <View style={styles.row}>
        <DealPrice deal={deal} yearlySavingPence={yearlySavingPence} />
        {isCheapest && <Badge tone="success" label="Cheapest" />}
      </View>
      <DealTerms deal={deal} />
      {deal.url && (
        <Button
          role="link"
          variant={isCheapest ? 'primary' : 'secondary'}
          isCompact
          label="See this deal"
          aria-label={`See this deal from ${deal.providerName}`}
          trailingIcon="open-in-new"
          onPress={() => openUrl(deal.url)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cheapest: {borderColor: colors.primary},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  terms: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
