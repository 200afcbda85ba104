import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {colors, spacing} from '../theme';
import {Text} from './Text';

const MARK_ASPECT_RATIO = 36 / 24;

/** Two overlapping coins. */
export function LogoMark({height = 24}) {
  return (
    <Svg
      aria-hidden
      width={height * MARK_ASPECT_RATIO}
      height={height}
      viewBox="0 0 36 24">
      <Circle cx={12} cy={12} r={12} fill={colors.primary} />
      <Circle cx={24} cy={12} r={12} fill={colors.action} />
      <Path
        d="M18 1.608a12 12 0 0 1 0 20.784a12 12 0 0 1 0-20.784"
        fill={colors.primaryDark}
      />
    </Svg>
  );
}

export function Logo() {
  return (
    <View accessible role="img" aria-label="Tuppence" style={styles.logo}>
      <LogoMark />
      <Text
        variant="title"
        color="primaryDark"
        allowFontScaling={false}
        style={styles.wordmark}>
        tuppence
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  wordmark: {fontSize: 22},
});
