import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../theme';
import {Icon} from './Icon';
import {SplitRow} from './SplitRow';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A current choice, such as an address or a card, that a press changes. */
export function SelectionRow({icon, label, actionLabel = 'Change', onPress}) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon name={icon} size={22} color="textMuted" />
      <SplitRow
        style={styles.label}
        trailing={
          <Text variant="label" color="primary">
            {actionLabel}
          </Text>
        }>
        <Text>{label}</Text>
      </SplitRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: {flex: 1},
});
