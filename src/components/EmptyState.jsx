import {ScrollView, StyleSheet, View} from 'react-native';

import {useBottomInset} from '../hooks/useBottomInset';
import {spacing} from '../theme';
import {Illustration} from './Illustration';
import {Text} from './Text';

/** An illustration, one sentence and, as children, the buttons for the next step. */
export function EmptyState({icon, sideIcons, title, message, children}) {
  const paddingBottom = spacing.gutter + useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, {paddingBottom}]}>
      <Illustration icon={icon} sideIcons={sideIcons} />
      <Text
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}>
        {title}
      </Text>
      <Text
        variant="bodyLarge"
        color="textMuted"
        align="center"
        style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
  },
  title: {marginTop: spacing.xl},
  message: {maxWidth: 320, marginTop: spacing.md},
  actions: {
    width: '100%',
    maxWidth: 304,
    gap: spacing.xs,
    marginTop: spacing.xl,
  },
});
