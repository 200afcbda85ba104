import {StyleSheet, View} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';
import {colors, spacing} from '../theme';

/** Pins a screen's main buttons below its scrolling content, clear of the home bar. */
export function ActionBar({style, children, ...props}) {
  const paddingBottom = spacing.md + useBottomInset();
  return (
    <View style={[styles.bar, {paddingBottom}, style]} {...props}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
});
