import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {colors, spacing} from '../theme';
import {Text} from './Text';

const HEIGHT = 22;

/** A swallow-tailed label for the top left of a picture. */
export function Ribbon({label}) {
  return (
    <View style={styles.ribbon}>
      <View style={styles.band}>
        <Text
          variant="caption"
          weight="semiBold"
          color="textInverse"
          maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
      <Svg
        aria-hidden
        width={10}
        height={HEIGHT}
        viewBox="0 0 10 22"
        style={styles.tail}>
        <Path d="M0 0h10L3 11l7 11H0z" fill={colors.primary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: {
    position: 'absolute',
    top: spacing.sm,
    left: 0,
    flexDirection: 'row',
  },
  band: {
    height: HEIGHT,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    backgroundColor: colors.primary,
  },
  // The overlap hides the seam at fractional pixel positions.
  tail: {marginLeft: -1},
});
