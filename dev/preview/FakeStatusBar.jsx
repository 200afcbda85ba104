import {StyleSheet, View} from 'react-native';

import {Icon} from '../../src/components/Icon';
import {Text} from '../../src/components/Text';

export function FakeStatusBar({height}) {
  return (
    <View aria-hidden id="status-bar" style={[styles.bar, {height}]}>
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
  );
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
    // Dark on a light screen and light on a dark one.
    mixBlendMode: 'difference',
  },
  time: {flex: 1},
});
