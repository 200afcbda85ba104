import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../theme';

/** Chips that wrap or, with `isScrollable`, run edge to edge on one line. */
export function ChipGroup({isScrollable = false, children, ...props}) {
  if (!isScrollable) {
    return (
      <View style={styles.wrapped} {...props}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.line}
      {...props}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  scroller: {flexGrow: 0, flexShrink: 0},
  line: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
