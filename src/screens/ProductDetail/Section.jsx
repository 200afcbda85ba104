import {StyleSheet, View} from 'react-native';

import {Divider} from '../../components/Divider';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';

export function Section({title, badge, children}) {
  return (
    <>
      <Divider isThick />
      <View style={styles.section}>
        <View style={styles.header}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {badge}
        </View>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md, padding: spacing.gutter},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
