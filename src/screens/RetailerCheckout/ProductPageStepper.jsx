import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';

/** Says what to add on this product page, and steps to the next line's page. */
export function ProductPageStepper({lines, lineIndex, onChange}) {
  const {quantity, title, variantLabel} = lines[lineIndex];
  const nextIndex = (lineIndex + 1) % lines.length;
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <Text variant="caption" color="textMuted">
          Add to the shop’s basket
          {lines.length > 1 && ` (${lineIndex + 1} of ${lines.length})`}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {quantity} × {title}
        </Text>
        {Boolean(variantLabel) && <Text variant="caption">{variantLabel}</Text>}
      </View>
      {lines.length > 1 && (
        <Button
          variant="secondary"
          isCompact
          label={nextIndex === 0 ? 'First item' : 'Next item'}
          onPress={() => onChange(nextIndex)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
