import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {colors, radii} from '../theme';
import {Icon} from './Icon';

/** A square picture, `size` wide or else as wide as its parent. Children overlay it. */
export function ProductImage({url, size = '100%', style, children}) {
  const [failedUrl, setFailedUrl] = useState(null);
  return (
    <View style={[styles.frame, {width: size}, style]}>
      {url && url !== failedUrl ? (
        <Image
          aria-hidden
          source={{uri: url}}
          resizeMode="contain"
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={28} color="border" />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
