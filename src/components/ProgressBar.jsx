import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../theme';

/** `fraction` is clamped to the range 0 to 1. `label` is for screen readers. */
export function ProgressBar({fraction, label, color = 'primary', style}) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  fill: {height: '100%', borderRadius: radii.round},
});
