import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';

export function ChoiceCard({icon, title, summary, onPress, children}) {
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <IconTile icon={icon} size={48} />
        <View style={styles.text}>
          <Text variant="subheading">{title}</Text>
          <Text color="textMuted">{summary}</Text>
        </View>
        <Icon name="chevron-right" size={22} color="textMuted" />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
