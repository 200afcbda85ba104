import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useGetSavingsQuery} from '../../api';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useBasketItemCount} from '../../hooks/useBasketItemCount';
import {openTab} from '../../navigation/openTab';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';
import {formatCount} from '../../utils/text';

function Shortcut({title, subtitle, icon, tone, onPress}) {
  return (
    <Card
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

export function Shortcuts() {
  const navigation = useNavigation();
  const itemCount = useBasketItemCount();
  const savedPence = useGetSavingsQuery().data?.totalPence;
  return (
    <View style={styles.grid}>
      <Shortcut
        title="Your store"
        subtitle="Picked for you"
        icon="storefront-outline"
        tone="primary"
        onPress={() => openTab(navigation, 'YourStore')}
      />
      <Shortcut
        title="Basket"
        subtitle={
          itemCount > 0 ? formatCount(itemCount, 'item') : 'Nothing yet'
        }
        icon="shopping-outline"
        tone="warning"
        onPress={() => openTab(navigation, 'Basket')}
      />
      <Shortcut
        title="Orders"
        subtitle="All in one place"
        icon="archive-outline"
        tone="blue"
        onPress={() => openTab(navigation, 'Orders')}
      />
      <Shortcut
        title="Savings"
        subtitle={
          savedPence > 0
            ? `${formatPence(savedPence)} so far`
            : 'Lower your bills'
        }
        icon="piggy-bank-outline"
        tone="success"
        onPress={() => openTab(navigation, 'Savings')}
      />
      <Shortcut
        title="Price alerts"
        subtitle="Catch a drop"
        icon="bell-outline"
        tone="accent"
        onPress={() => navigation.navigate('PriceWatches')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  card: {
    minWidth: '48%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  text: {flexShrink: 1},
});
