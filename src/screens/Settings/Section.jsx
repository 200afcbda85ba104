import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {spacing} from '../../theme';

export function Section({title, children}) {
  return (
    <View>
      <Text
        role="heading"
        variant="overline"
        color="textMuted"
        style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {marginBottom: spacing.xs},
});
