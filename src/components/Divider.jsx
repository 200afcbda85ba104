import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../theme';

/** A hairline or, with `isThick`, the band between two sections. */
export function Divider({isThick = false, style}) {
  return <View style={[isThick ? styles.thick : styles.thin, style]} />;
}

const styles = StyleSheet.create({
  thin: {height: 1, backgroundColor: colors.divider},
  thick: {height: spacing.sm, backgroundColor: colors.surface},
});
