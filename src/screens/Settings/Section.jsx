import {ScrollView, StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {RowSkeleton} from '../../components/skeleton/RowSkeleton';
import {Text} from '../../components/Text';
import {useBottomInset} from '../../hooks/useBottomInset';
import {spacing} from '../../theme';

export function SectionScrollView({children}) {
  const paddingBottom = spacing.gutter + useBottomInset();
  return (
    <ScrollView contentContainerStyle={[styles.list, {paddingBottom}]}>
      {children}
    </ScrollView>
  );
}

export function Section({title, children}) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      <Card style={styles.rows}>{children}</Card>
    </View>
  );
}

export function SectionSkeleton({rowCount}) {
  return (
    <Card style={styles.skeleton}>
      {Array.from({length: rowCount}, (_, index) => (
        <RowSkeleton key={index} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  section: {gap: spacing.sm},
  rows: {gap: 0, paddingVertical: spacing.xs},
  skeleton: {gap: spacing.lg, margin: spacing.gutter},
});
