import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {RetailerAvatar} from './RetailerAvatar';
import {SplitRow} from './SplitRow';
import {Text} from './Text';

/** A retailer's avatar and name, with `children` under the name and a badge or price as `trailing`. */
export function RetailerHeading({
  name,
  avatarSize,
  variant = 'subheading',
  trailing,
  style,
  children,
}) {
  return (
    <View style={[styles.heading, style]}>
      <RetailerAvatar name={name} size={avatarSize} />
      <SplitRow trailing={trailing} style={styles.text}>
        <Text role="heading" variant={variant}>
          {name}
        </Text>
        {children}
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
