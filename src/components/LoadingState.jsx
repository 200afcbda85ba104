import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../theme';
import {LogoMark} from './Logo';
import {Text} from './Text';

/** A wait that has no content to outline, such as signing in. */
export function LoadingState({message}) {
  return (
    <View style={styles.container}>
      <LogoMark height={64} />
      <View style={styles.status}>
        <ActivityIndicator aria-label="Loading" color={colors.primary} />
        <Text variant="bodyLarge" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  status: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
