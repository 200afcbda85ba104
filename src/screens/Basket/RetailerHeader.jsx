import {StyleSheet} from 'react-native';

import {RetailerHeading} from '../../components/RetailerHeading';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';

export function RetailerHeader({group}) {
  return (
    <RetailerHeading
      name={group.retailer.name}
      avatarSize={28}
      trailing={
        group.isAvailable && (
          <Text variant="subheading">{formatPence(group.subtotalPence)}</Text>
        )
      }
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.gutter, paddingTop: spacing.md},
});
