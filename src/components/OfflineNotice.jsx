import {StyleSheet, View} from 'react-native';

import {useIsOffline} from '../hooks/useIsOffline';
import {colors, spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** Renders nothing while online. */
export function OfflineNotice({
  message = 'You’re offline. Showing what we last saved.',
  style,
}) {
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View style={[styles.notice, style]}>
      <Icon name="wifi-off" size={18} color="textInverse" />
      <Text role="alert" color="textInverse" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    backgroundColor: colors.text,
  },
  message: {flex: 1},
});
