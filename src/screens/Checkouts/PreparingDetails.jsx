import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {colors, spacing} from '../../theme';
import {LinePreview} from './LinePreview';

export function PreparingDetails({checkout}) {
  return (
    <LinePreview lines={checkout.lines}>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text color="textMuted" style={styles.message}>
          Getting your checkout ready…
        </Text>
      </View>
    </LinePreview>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  message: {flex: 1},
});
