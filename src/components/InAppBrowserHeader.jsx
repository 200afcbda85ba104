import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useOpenUrl} from '../hooks/useOpenUrl';
import {colors, radii, spacing} from '../theme';
import {getHostname, isHttpsUrl} from '../utils/urls';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';

/** Shows the domain of `currentUrl`. "Open in browser" opens `externalUrl`. */
export function InAppBrowserHeader({
  currentUrl,
  externalUrl,
  isLoading,
  onClose,
}) {
  const openUrl = useOpenUrl();
  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Close" onPress={onClose} />
      <View style={styles.addressBar}>
        {isLoading ? (
          <ActivityIndicator aria-label="Loading page" color={colors.primary} />
        ) : (
          <Icon
            name={isHttpsUrl(currentUrl) ? 'lock' : 'web'}
            size={16}
            color="textMuted"
          />
        )}
        {/* The end of a hostname names its owner, so the start is truncated. */}
        <Text
          weight="medium"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.hostname}>
          {getHostname(currentUrl)}
        </Text>
      </View>
      <IconButton
        icon="open-in-new"
        label="Open in browser"
        size={22}
        onPress={() => openUrl(externalUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  addressBar: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  hostname: {flexShrink: 1},
});
