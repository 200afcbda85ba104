import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';

import {colors} from '../theme';

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({name, size = 20, color = 'text', style}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
