import {StyleSheet} from 'react-native';

import {colors, radii, sizes} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function IconButton({
  icon,
  label,
  color = 'text',
  fill = 'transparent',
  size = 24,
  isDisabled = false,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        {backgroundColor: colors[fill]},
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: {opacity: 0.4},
});
