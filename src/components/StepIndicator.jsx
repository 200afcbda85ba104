import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../theme';

/** One segment per step, filled up to `currentStep`, which counts from 1. */
export function StepIndicator({currentStep, stepCount, style}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentStep} of ${stepCount}`}
      style={[styles.row, style]}>
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < currentStep && styles.filled]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  filled: {backgroundColor: colors.primary},
});
