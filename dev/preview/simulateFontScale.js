import {Dimensions} from 'react-native';

const getUnscaledDimensions = Dimensions.get;

/** Makes `useWindowDimensions` report `fontScale` from the next resize; a browser always reports 1. */
export function simulateFontScale(fontScale) {
  // React requires the same object until the dimensions change.
  const scaledDimensions = new WeakMap();
  Dimensions.get = name => {
    const dimensions = getUnscaledDimensions(name);
    if (!scaledDimensions.has(dimensions)) {
      scaledDimensions.set(dimensions, {...dimensions, fontScale});
    }
    return scaledDimensions.get(dimensions);
  };
}
