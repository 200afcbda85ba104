import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useHardwareBack} from '../hooks/useHardwareBack';
import {colors, radii, spacing} from '../theme';
import {Headline} from './Headline';
import {IconButton} from './IconButton';
import {useToast} from './Toast';

const ANIMATION = {duration: 300};

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss sheet"
    />
  );
}

function Background({style}) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

/** A sheet as tall as its content. It calls `onClose` for a drag, the scrim, Close or Android Back. */
export function BottomSheet({isOpen, onClose, title, children}) {
  const sheetRef = useRef(null);
  const isPresentedRef = useRef(false);
  const showToast = useToast();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const paddingBottom = spacing.lg + Math.max(insets.bottom, keyboardHeight);
  // A sheet would cover a screen that is pushed over its own.
  const isVisible = useIsFocused() && isOpen;

  useHardwareBack(isOpen, onClose);

  useEffect(() => {
    if (isVisible === isPresentedRef.current) {
      return;
    }
    isPresentedRef.current = isVisible;
    Keyboard.dismiss();
    if (isVisible) {
      // An earlier toast would cover the sheet's buttons.
      showToast(null);
      sheetRef.current.present();
    } else {
      sheetRef.current.dismiss();
    }
  }, [isVisible, showToast]);

  /** Reports a dismissal that the user started; the owner knows of the others. */
  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, {paddingBottom}]}>
          <Headline
            variant="heading"
            title={title}
            action={
              <IconButton
                icon="close"
                label="Close"
                color="textMuted"
                onPress={onClose}
                style={styles.close}
              />
            }
          />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: 10,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  close: {marginRight: -10},
});
