import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {colors, radii, spacing, tones} from '../../theme';

/** The tinted card at the top of a task. */
export function StatusPanel({tone, label, note, children}) {
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.panel, {backgroundColor: colors[background]}]}>
      <View style={styles.heading}>
        <Text role="heading" variant="overline" color={foreground}>
          {label}
        </Text>
        {note && (
          <Text variant="caption" color={foreground}>
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** A white box within a StatusPanel. */
export function PanelInset({children}) {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {gap: spacing.md, padding: spacing.lg, borderRadius: radii.card},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  inset: {
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
