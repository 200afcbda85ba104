import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {colors, radii, spacing} from '../../theme';

export function UserMessage({text}) {
  return (
    <View style={styles.bubble}>
      <Text selectable variant="bodyLarge" color="textInverse">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '78%',
    alignSelf: 'flex-end',
    marginHorizontal: spacing.gutter,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.sheet,
    borderBottomRightRadius: radii.badge,
    backgroundColor: colors.primaryDark,
  },
});
