import {StyleSheet, View} from 'react-native';

import {colors, radii, tones} from '../theme';
import {Text} from './Text';

const AVATAR_TONES = ['blue', 'success', 'violet', 'accent', 'warning'];

/** The retailer's initial, on a color that the initial selects. */
export function RetailerAvatar({name, size = 40}) {
  const [initial] = name.toUpperCase();
  const {foreground, background} =
    tones[AVATAR_TONES[initial.codePointAt(0) % AVATAR_TONES.length]];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      <Text
        variant={size < 36 ? 'caption' : 'subheading'}
        weight="bold"
        color={foreground}
        allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
