import {createContext, useCallback, useEffect, useState} from 'react';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {spacing} from '../../theme';

/** Provides `expandHeader`, to call when a scroll view is replaced by one that starts at its top. */
export const ExpandHeaderContext = createContext(() => {});

/**
 * Slides a header up with a list, by the height that `handleLayout` measures. `listProps` are
 * for a PagedList: they extend it under that part of the header, so nothing is laid out again.
 * A new `listKey` means a new list, and expands the header.
 */
export function useCollapsingHeader(listKey) {
  const [collapsibleHeight, setCollapsibleHeight] = useState(0);
  const offset = useSharedValue(0);

  const expandHeader = useCallback(() => {
    offset.set(withTiming(0));
  }, [offset]);
  useEffect(expandHeader, [expandHeader, listKey]);

  const onScroll = useAnimatedScrollHandler(({contentOffset}) => {
    offset.set(Math.min(Math.max(contentOffset.y, 0), collapsibleHeight));
  });
  const headerStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -offset.get()}],
  }));

  return {
    headerStyle,
    expandHeader,
    handleLayout: event =>
      setCollapsibleHeight(event.nativeEvent.layout.height),
    listProps: {
      ListComponent: Animated.FlatList,
      onScroll,
      scrollEventThrottle: 16,
      progressViewOffset: collapsibleHeight,
      style: {marginTop: -collapsibleHeight},
      contentContainerStyle: {paddingTop: collapsibleHeight + spacing.gutter},
    },
  };
}
