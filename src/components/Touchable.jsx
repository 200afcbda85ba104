import {Pressable, StyleSheet} from 'react-native';

/** The base of every control: a Pressable with a role and pressed feedback. */
export function Touchable({role = 'button', style, ...props}) {
  return (
    <Pressable
      role={role}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.85, transform: [{scale: 0.98}]},
});
