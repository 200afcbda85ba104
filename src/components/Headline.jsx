import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {Text} from './Text';

/** A heading with an optional line under it and control beside it. A section's variant is `heading`. */
export function Headline({title, subtitle, variant = 'title', action, style}) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>
        <Text role="heading" variant={variant}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text color="textMuted">{subtitle}</Text>}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1, gap: spacing.xs},
});
