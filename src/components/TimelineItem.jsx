import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../theme';
import {IconTile} from './IconTile';
import {Text} from './Text';

export function TimelineItem({
  icon,
  tone,
  title,
  dateLabel,
  isLast = false,
  children,
}) {
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        <IconTile icon={icon} tone={tone} size={30} isRound />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View style={styles.titleRow}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {dateLabel}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', gap: spacing.md},
  rail: {alignItems: 'center'},
  connector: {flex: 1, width: 2, backgroundColor: colors.divider},
  content: {flex: 1, gap: 2},
  spaced: {paddingBottom: spacing.lg},
  titleRow: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm},
  title: {flex: 1},
});
