import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {spacing} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';

/** The reason that a field or a submission was refused. Renders nothing without `message`. */
export function FieldError({message}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon
        name="alert-circle-outline"
        size={16}
        color="error"
        style={styles.icon}
      />
      <Text role="alert" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  icon: {marginTop: 2},
  message: {flex: 1},
});
