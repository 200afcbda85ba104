import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../theme';
import {Touchable} from './Touchable';

/** An outlined container. With `onPress` it is a button, so it must hold no other control. */
export function Card({style, ...props}) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
