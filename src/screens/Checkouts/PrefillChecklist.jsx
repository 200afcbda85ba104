import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';

function ChecklistRow({icon, text}) {
  return (
    <View style={styles.row}>
      <Icon
        name={icon}
        size={16}
        color={icon === 'check' ? 'success' : 'textMuted'}
      />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** What the retailer's page has filled in, and what is left for the user. */
export function PrefillChecklist({checkout: {prefill, address}}) {
  return (
    <View style={styles.list}>
      {prefill === 'none' ? (
        <ChecklistRow
          icon="cart-plus"
          text="Add to the basket on the shop’s site"
        />
      ) : (
        <ChecklistRow icon="check" text="Items are in the shop’s basket" />
      )}
      {prefill === 'items_and_address' ? (
        <ChecklistRow
          icon="check"
          text={`Address filled in: ${address.postcode}`}
        />
      ) : (
        <ChecklistRow
          icon="content-copy"
          text={`Address to copy: ${address.postcode}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.xs},
  row: {flexDirection: 'row', gap: 6},
  text: {flex: 1},
});
