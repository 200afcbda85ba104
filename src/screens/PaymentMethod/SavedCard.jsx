import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {colors, radii, spacing} from '../../theme';
import {formatPaymentMethod} from '../../utils/paymentMethods';

export function SavedCard({paymentMethod}) {
  return (
    <View
      accessible
      role="img"
      aria-label={formatPaymentMethod(paymentMethod)}
      style={styles.card}>
      <View style={[styles.coin, styles.backCoin]} />
      <View style={[styles.coin, styles.frontCoin]} />
      <Text variant="heading" color="textInverse">
        {paymentMethod.brand}
      </Text>
      <Icon name="integrated-circuit-chip" size={40} color="action" />
      <Text variant="title" weight="semiBold" color="textInverse">
        •••• {paymentMethod.lastFour}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 196,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryDark,
  },
  coin: {
    position: 'absolute',
    width: 200,
    height: 200,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    opacity: 0.45,
  },
  backCoin: {top: -70, right: -30},
  frontCoin: {top: 50, right: -70},
});
