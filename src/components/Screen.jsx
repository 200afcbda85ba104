import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../theme';
import {OfflineNotice} from './OfflineNotice';

/** The frame of a screen: the top inset, a header, the offline notice, then the content. */
export function Screen({header, offlineMessage, children}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top}]}>
      {header}
      <OfflineNotice message={offlineMessage} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
});
