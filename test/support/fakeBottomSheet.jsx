// The library's own mock renders a sheet's content even while it is closed.
import {useImperativeHandle, useState} from 'react';

export {
  View as BottomSheetBackdrop,
  ScrollView as BottomSheetScrollView,
} from 'react-native';

export function BottomSheetModalProvider({children}) {
  return children;
}

export function BottomSheetModal({ref, children}) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
