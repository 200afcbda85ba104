import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Headline} from '../../components/Headline';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {spacing} from '../../theme';

function ScopeRow({icon, text}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="success" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

export function ApprovalScope({task}) {
  const navigation = useNavigation();
  return (
    <View style={styles.section}>
      <Headline variant="subheading" title="What you’re allowing" />
      <ScopeRow icon="check" text={task.terms.scope} />
      <ScopeRow icon="shield-check-outline" text={task.terms.safeguard} />
      <Touchable
        hitSlop={spacing.md}
        onPress={() => navigation.navigate('TaskEmail', {taskId: task.id})}
        style={styles.row}>
        <Icon name="email-search-outline" color="primary" />
        <Text variant="label" color="primary" style={styles.text}>
          Read the email before it goes
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
});
