import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {maxLengths} from '../../api';
import {IconButton} from '../../components/IconButton';
import {TextField} from '../../components/TextField';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {radii, sizes, spacing} from '../../theme';
import {formatCount} from '../../utils/text';

const MAX_LENGTH = maxLengths.MessageInput.text;
const BUTTON_SIZE = 38;

/** Opens Chat, which sends the typed text as its first message. */
export function SearchField() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [text, setText] = useState('');
  const message = text.trim();
  const isTooLong = message.length > MAX_LENGTH;

  function openChat() {
    if (isTooLong) {
      return;
    }
    Keyboard.dismiss();
    navigation.navigate('Chat', message ? {message} : {});
    setText('');
  }

  return (
    <TextField
      label="What are you looking for?"
      isLabelHidden
      placeholder={isNarrow ? 'Ask Tuppence' : 'What are you looking for?'}
      icon="magnify"
      value={text}
      error={
        isTooLong &&
        `Please keep it to ${formatCount(MAX_LENGTH, 'character')}.`
      }
      enterKeyHint="search"
      onChangeText={setText}
      onSubmitEditing={openChat}
      style={styles.field}
      trailing={
        <IconButton
          icon="arrow-right"
          label="Ask Tuppence"
          fill="action"
          size={22}
          hitSlop={(sizes.touchTarget - BUTTON_SIZE) / 2}
          onPress={openChat}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    marginRight: -7,
    borderRadius: radii.control,
  },
});
