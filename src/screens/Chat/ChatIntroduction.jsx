import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {spacing} from '../../theme';

const EXAMPLES = [
  {icon: 'lamp-outline', text: 'A bedside lamp under £80'},
  {icon: 'gift-outline', text: 'A gift for a keen cook'},
  {icon: 'lightbulb-on-outline', text: 'Inspire me'},
];

export function ChatIntroduction({onSend}) {
  return (
    <EmptyState
      icon="chat-outline"
      title="What are you after?"
      message="Say it as you would to a friend, with a budget and anything you can’t stand.">
      <View style={styles.examples}>
        {EXAMPLES.map(({icon, text}) => (
          <Chip
            key={text}
            label={text}
            icon={icon}
            iconColor="primary"
            onPress={() => onSend({text})}
          />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  examples: {alignItems: 'center', gap: spacing.sm},
});
