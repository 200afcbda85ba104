import {StyleSheet, View} from 'react-native';

import {StepIndicator} from '../../components/StepIndicator';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {PanelInset} from './StatusPanel';

const STEP_LABELS = ['Started', 'Sent', 'Replied', 'Done'];

export function ProgressSteps({progress: {completedStepCount, stepCount}}) {
  return (
    <PanelInset>
      <StepIndicator currentStep={completedStepCount} stepCount={stepCount} />
      <View aria-hidden style={styles.labels}>
        {STEP_LABELS.map((label, index) => (
          <Text
            key={label}
            variant="caption"
            weight={index < completedStepCount ? 'semiBold' : 'regular'}
            color={index < completedStepCount ? 'primary' : 'textMuted'}
            maxFontSizeMultiplier={1.3}
            style={styles.label}>
            {label}
          </Text>
        ))}
      </View>
    </PanelInset>
  );
}

const styles = StyleSheet.create({
  labels: {flexDirection: 'row', gap: spacing.xs},
  label: {flex: 1},
});
