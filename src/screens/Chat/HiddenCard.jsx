import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {colors, radii, spacing} from '../../theme';

/** Keeps the other cards at their indexes, because an answer refers to "the second". */
export function HiddenCard() {
  return (
    <View style={styles.card}>
      <Icon name="eye-off-outline" size={24} color="textMuted" />
      <Text color="textMuted" align="center">
        You hid this one
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
