import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True when a small phone or large text leaves fewer characters per line than the design assumes. */
export function useIsNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
