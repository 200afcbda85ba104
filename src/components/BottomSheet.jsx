import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useHardwareBack} from '../hooks/useHardwareBack';
import {useHasLargeText} from '../hooks/useHasLargeText';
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

function SheetContent({title, footer, onClose, children}) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + Math.max(insets.bottom, keyboardHeight);
  // With large text, a pinned footer would leave no room for the content.
  const isFooterPinned = !useHasLargeText() && Boolean(footer);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.dialog}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {/* The sheet takes its height from this view, so the padding includes the footer. */}
        <View
          style={[
            styles.content,
            {
              paddingBottom: isFooterPinned
                ? footerHeight + spacing.md
                : paddingBottom,
            },
          ]}>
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
          {!isFooterPinned && footer}
        </View>
      </BottomSheetScrollView>
      {isFooterPinned && (
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, {paddingBottom}]}>
          {footer}
        </View>
      )}
    </View>
  );
}

/**
 * A sheet as tall as its content. `footer` stays in view while the rest scrolls. It calls
 * `onClose` for a drag, the scrim, Close or Android Back.
 */
export function BottomSheet({isOpen, onClose, title, footer, children}) {
  const sheetRef = useRef(null);
  const isPresentedRef = useRef(false);
  const showToast = useToast();
  const insets = useSafeAreaInsets();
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
      <SheetContent title={title} footer={footer} onClose={onClose}>
        {children}
      </SheetContent>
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
  dialog: {flex: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  close: {marginRight: -10},
});
