import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../theme';
import {Text} from './Text';

/** The large title of a tab's screen. */
export function TabHeader({title, color, action}) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" color={color} style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  title: {flex: 1},
});
