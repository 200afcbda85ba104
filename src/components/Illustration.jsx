import {Image, StyleSheet, View} from 'react-native';

import mugImage from '../../assets/images/mug-playful.webp';
import watchImage from '../../assets/images/watch-classic.webp';
import {colors, radii, tones} from '../theme';
import {Icon} from './Icon';

function SideTile({icon, image, tone, style}) {
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.side, {backgroundColor: colors[background]}, style]}>
      {icon ? (
        <Icon name={icon} size={36} color={foreground} />
      ) : (
        <Image source={image} style={styles.image} />
      )}
    </View>
  );
}

/** Three fanned tiles: `icon` in front of two products, or of the two `sideIcons`. */
export function Illustration({icon, sideIcons = []}) {
  const [leftIcon, rightIcon] = sideIcons;
  return (
    <View aria-hidden style={styles.illustration}>
      <SideTile
        icon={leftIcon}
        image={mugImage}
        tone="warning"
        style={styles.left}
      />
      <SideTile
        icon={rightIcon}
        image={watchImage}
        tone="accent"
        style={styles.right}
      />
      <View style={styles.front}>
        <Icon name={icon} size={56} color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {width: 280, height: 144, alignItems: 'center'},
  front: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.background,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryLight,
  },
  side: {
    position: 'absolute',
    top: 26,
    width: 104,
    height: 108,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  left: {left: 0, transform: [{rotate: '-10deg'}]},
  right: {right: 0, transform: [{rotate: '10deg'}]},
  image: {width: '100%', height: '100%'},
});
