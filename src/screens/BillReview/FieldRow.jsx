import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {sizes, spacing} from '../../theme';

function getWarning({text, isDoubtful, isRequired}) {
  if (text) {
    return isDoubtful ? 'Please check' : null;
  }
  return isRequired ? 'Not found' : null;
}

export function FieldRow({field, onPress}) {
  const hasLargeText = useHasLargeText();
  const warning = getWarning(field);
  const text = field.text ?? 'Add';
  return (
    <Touchable
      aria-label={[field.label, warning, text].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, hasLargeText && styles.stackedRow]}>
      <Text
        color="textMuted"
        style={hasLargeText ? styles.stackedLabel : styles.label}>
        {field.label}
      </Text>
      <View style={styles.value}>
        {warning && <Badge label={warning} tone="warning" />}
        <Text
          variant="label"
          color={field.text ? 'text' : 'primary'}
          align="right"
          style={styles.text}>
          {text}
        </Text>
      </View>
      <Icon name="pencil-outline" size={16} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  stackedRow: {flexWrap: 'wrap', rowGap: 0},
  stackedLabel: {width: '100%'},
  label: {maxWidth: '45%'},
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  text: {flexShrink: 1},
});
