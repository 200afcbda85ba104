import {StyleSheet, View} from 'react-native';

import {Icon} from '../../src/components/Icon';
import {Text} from '../../src/components/Text';

/** The first layer inverts the screen behind it, and the second removes the resulting tint. */
const BLEND_MODES = ['difference', 'saturation'];

export function FakeStatusBar({height}) {
  return BLEND_MODES.map(mixBlendMode => (
    <View
      key={mixBlendMode}
      aria-hidden
      style={[styles.bar, {height, mixBlendMode}]}>
      <Text
        variant="subheading"
        color="textInverse"
        allowFontScaling={false}
        style={styles.time}>
        9:41
      </Text>
      {['signal-cellular-3', 'wifi', 'battery'].map(name => (
        <Icon key={name} name={name} size={17} color="textInverse" />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 32,
    right: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingTop: 8,
    pointerEvents: 'none',
  },
  time: {flex: 1},
});
