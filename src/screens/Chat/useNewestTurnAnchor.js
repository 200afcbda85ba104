import {useRef} from 'react';

/**
 * Keeps the top of an inverted list's newest turn in view until the user scrolls, because six
 * cards are taller than the screen.
 */
export function useNewestTurnAnchor() {
  const listRef = useRef(null);
  const layoutRef = useRef({
    listHeight: 0,
    turnHeight: 0,
    turnKey: null,
    isAnchored: true,
  });

  function scrollToAnchor() {
    const {listHeight, turnHeight, isAnchored} = layoutRef.current;
    if (isAnchored) {
      listRef.current?.scrollToOffset({
        offset: Math.max(turnHeight - listHeight, 0),
        animated: false,
      });
    }
  }

  function handleListLayout({nativeEvent}) {
    layoutRef.current.listHeight = nativeEvent.layout.height;
    scrollToAnchor();
  }

  function releaseAnchor() {
    layoutRef.current.isAnchored = false;
  }

  function handleTurnLayout({nativeEvent}, turn) {
    const turnKey = turn.answer?.id ?? turn.id;
    if (turnKey !== layoutRef.current.turnKey) {
      Object.assign(layoutRef.current, {turnKey, isAnchored: true});
    }
    layoutRef.current.turnHeight = nativeEvent.layout.height;
    scrollToAnchor();
  }

  return {
    handleTurnLayout,
    listProps: {
      ref: listRef,
      onLayout: handleListLayout,
      onScrollBeginDrag: releaseAnchor,
    },
  };
}
