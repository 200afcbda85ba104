import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {colors, radii, spacing} from '../../theme';
import {formatLongDate, getUkMoment} from '../../utils/dates';
import {formatPence, formatPenceShort} from '../../utils/money';

const MAX_BAR_HEIGHT = 48;
const MIN_BAR_HEIGHT = 4;
const AMOUNT_LABEL_WIDTH = 96;
const MAX_LABEL_FONT_SCALE = 1.2;
/** Larger amounts are rounded to the pound, so that neighboring labels do not overlap. */
const MAX_EXACT_LABEL_PENCE = 9999;

function formatBarAmount(amountPence) {
  const isExact = amountPence <= MAX_EXACT_LABEL_PENCE;
  return formatPenceShort(
    isExact ? amountPence : Math.round(amountPence / 100) * 100,
  );
}

function Label(props) {
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      {...props}
    />
  );
}

function Bar({charge, maxPence, isRisen, hasAmount}) {
  const height = Math.max(
    (MAX_BAR_HEIGHT * charge.amountPence) / maxPence,
    MIN_BAR_HEIGHT,
  );
  return (
    <View style={styles.column}>
      {hasAmount && (
        <Label
          weight="semiBold"
          color={isRisen ? 'accent' : 'textMuted'}
          style={styles.amount}>
          {formatBarAmount(charge.amountPence)}
        </Label>
      )}
      <View style={[styles.bar, isRisen && styles.risenBar, {height}]} />
      <Label>{getUkMoment(charge.date).format('MMM')}</Label>
    </View>
  );
}

/** A series' latest payments. Those since a rise are highlighted. */
export function ChargeChart({alert: {charges, kind, occurredDate}}) {
  const amounts = charges.map(charge => charge.amountPence);
  const riseIndex =
    kind === 'rising'
      ? charges.findIndex(charge => charge.date === occurredDate)
      : Infinity;
  const labeledIndexes = [riseIndex - 1, riseIndex, charges.length - 1];
  const description = charges
    .map(
      charge =>
        `${formatPence(charge.amountPence)} on ${formatLongDate(charge.date)}`,
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {charges.map((charge, index) => (
        <Bar
          key={charge.id}
          charge={charge}
          maxPence={Math.max(...amounts)}
          isRisen={index >= riseIndex}
          hasAmount={labeledIndexes.includes(index)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  column: {flex: 1, gap: spacing.xs},
  amount: {width: AMOUNT_LABEL_WIDTH, alignSelf: 'center'},
  bar: {borderRadius: radii.badge, backgroundColor: colors.divider},
  risenBar: {backgroundColor: colors.accentBright},
});
