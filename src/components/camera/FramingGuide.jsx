import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../theme';

/** Four corners over the viewfinder. Taps pass through, to focus the camera. */
export function FramingGuide() {
  return (
    <View style={styles.guide}>
      <View style={[styles.corner, styles.topLeft]} />
      <View style={[styles.corner, styles.topRight]} />
      <View style={[styles.corner, styles.bottomRight]} />
      <View style={[styles.corner, styles.bottomLeft]} />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {flex: 1, margin: spacing.lg, pointerEvents: 'none'},
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.card,
    borderColor: colors.action,
  },
  topLeft: {top: 0, left: 0},
  topRight: {top: 0, right: 0, transform: [{rotate: '90deg'}]},
  bottomRight: {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
  bottomLeft: {bottom: 0, left: 0, transform: [{rotate: '270deg'}]},
});
