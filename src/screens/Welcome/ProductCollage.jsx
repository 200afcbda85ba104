import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import armchairImage from '../../../assets/images/armchair-playful.webp';
import headphonesImage from '../../../assets/images/headphones-scandi.webp';
import kettleImage from '../../../assets/images/kettle-playful.webp';
import mugImage from '../../../assets/images/mug-playful.webp';
import planterImage from '../../../assets/images/planter-rustic.webp';
import speakerImage from '../../../assets/images/speaker-minimal.webp';
import lampImage from '../../../assets/images/table-lamp-scandi.webp';
import vaseImage from '../../../assets/images/vase-minimal.webp';
import watchImage from '../../../assets/images/watch-classic.webp';
import {Gradient} from '../../components/Gradient';
import {radii, spacing} from '../../theme';

const COLUMNS = [
  {images: [vaseImage, headphonesImage, mugImage], marginBottom: 42},
  {images: [kettleImage, lampImage, watchImage], marginBottom: 0},
  {images: [armchairImage, speakerImage, planterImage], marginBottom: 42},
];

/** Three staggered columns that fill the space above the form, and fade under the status bar. */
export function ProductCollage() {
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={styles.collage}>
      <View style={styles.columns}>
        {COLUMNS.map(({images, marginBottom}, columnIndex) => (
          <View key={columnIndex} style={[styles.column, {marginBottom}]}>
            {images.map((image, rowIndex) => (
              <View key={rowIndex} style={styles.tile}>
                <Image source={image} style={styles.image} />
              </View>
            ))}
          </View>
        ))}
      </View>
      <View style={{height: insets.top + 56}}>
        <Gradient color="background" opacities={[1, 0.95, 0]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {flex: 1, minHeight: 140, overflow: 'hidden'},
  columns: {
    position: 'absolute',
    left: -spacing.xl,
    right: -spacing.xl,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 10,
  },
  column: {flex: 1, gap: 10},
  tile: {aspectRatio: 0.86, overflow: 'hidden', borderRadius: radii.card},
  image: {width: '100%', height: '100%'},
});
