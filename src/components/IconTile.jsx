import {StyleSheet, View} from 'react-native';

import {colors, radii, tones} from '../theme';
import {Icon} from './Icon';

const ICON_SIZE_RATIO = 0.55;

export function IconTile({icon, tone = 'primary', size = 40, isRound = false}) {
  const {foreground, background} = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        {width: size, height: size, backgroundColor: colors[background]},
      ]}>
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  round: {borderRadius: radii.round},
});
