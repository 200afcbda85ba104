import {Image, ScrollView, StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '../../theme';
import {Touchable} from '../Touchable';

/** Thumbnails, shown once there is a photo other than the selected one. */
export function PhotoStrip({photos, noun, selectedPhoto, onSelect}) {
  if (photos.every(photo => photo === selectedPhoto)) {
    return null;
  }
  return (
    <ScrollView horizontal contentContainerStyle={styles.strip}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.uri}
          aria-label={`Review ${noun} ${index + 1}`}
          disabled={photo === selectedPhoto}
          onPress={() => onSelect(photo)}
          style={[styles.frame, photo === selectedPhoto && styles.selected]}>
          <Image source={{uri: photo.uri}} style={styles.thumbnail} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 1, justifyContent: 'center', gap: spacing.sm},
  frame: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.control,
  },
  selected: {borderColor: colors.action},
  thumbnail: {width: sizes.touchTarget, height: 56},
});
