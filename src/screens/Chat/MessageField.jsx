import {StyleSheet, TextInput, View} from 'react-native';

import {maxLengths} from '../../api';
import {FieldError} from '../../components/FieldError';
import {IconButton} from '../../components/IconButton';
import {colors, MAX_FONT_SCALE, radii, spacing, typography} from '../../theme';
import {formatCount} from '../../utils/text';

const MAX_LENGTH = maxLengths.MessageInput.text;
const TOO_LONG_MESSAGE = `Please keep it to ${formatCount(MAX_LENGTH, 'character')}.`;
const CHARACTERS_PER_ROW = 30;
const MAX_ROW_COUNT = 4;

export function MessageField({text, placeholder, onChangeText, onSubmit}) {
  const {length} = text.trim();
  const canSubmit = length > 0 && length <= MAX_LENGTH;

  return (
    <View style={styles.field}>
      <View style={styles.box}>
        <TextInput
          multiline
          submitBehavior="blurAndSubmit"
          aria-label="Message"
          enterKeyHint="send"
          rows={Math.min(
            Math.floor(length / CHARACTERS_PER_ROW) + 1,
            MAX_ROW_COUNT,
          )}
          value={text}
          placeholder={placeholder}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={onChangeText}
          onSubmitEditing={() => canSubmit && onSubmit()}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          fill="action"
          isDisabled={!canSubmit}
          onPress={onSubmit}
          style={styles.send}
        />
      </View>
      <FieldError message={length > MAX_LENGTH && TOO_LONG_MESSAGE} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6, paddingHorizontal: spacing.gutter},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: 14,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  send: {alignSelf: 'flex-end', borderRadius: radii.control},
});
