import {useContext, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {spacing} from '../../theme';
import {ExpandHeaderContext} from './useCollapsingHeader';

/** Scrolls like the list, so that the screen's header collapses on a small phone. */
export function EmptyTab({header, listProps = {}, children}) {
  const expandHeader = useContext(ExpandHeaderContext);

  useEffect(() => {
    expandHeader();
    return expandHeader;
  }, [expandHeader]);

  return (
    <Animated.ScrollView
      onScroll={listProps.onScroll}
      scrollEventThrottle={listProps.scrollEventThrottle}
      style={listProps.style}
      contentContainerStyle={[styles.content, listProps.contentContainerStyle]}>
      <View style={styles.header}>{header}</View>
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {paddingHorizontal: spacing.gutter},
});
