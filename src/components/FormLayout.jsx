import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme';
import {ActionBar} from './ActionBar';

/** Scrolling fields above `actions`. Both the focused field and the actions stay above the keyboard. */
export function FormLayout({actions, children}) {
  const insets = useSafeAreaInsets();
  const [actionsHeight, setActionsHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={actionsHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{opened: insets.bottom}}>
        <ActionBar
          onLayout={event => setActionsHeight(event.nativeEvent.layout.height)}>
          {actions}
        </ActionBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.gutter},
});
