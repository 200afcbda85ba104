import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {spacing} from '../../theme';

export function SearchChips({conversations = []}) {
  const navigation = useNavigation();

  function openChat(params) {
    navigation.navigate('Chat', params);
  }

  return (
    <View style={styles.edgeToEdge}>
      <ChipGroup isScrollable>
        <Chip
          label="Find a gift"
          icon="gift-outline"
          iconColor="accent"
          onPress={() => openChat({isGift: true})}
        />
        <Chip
          label="Inspire me"
          icon="lightbulb-on-outline"
          iconColor="primary"
          onPress={() => openChat({message: 'Inspire me'})}
        />
        {conversations.map(({id, title}) => (
          <Chip
            key={id}
            label={title}
            aria-label={`Recent search: ${title}`}
            icon="history"
            iconColor="textMuted"
            onPress={() => openChat({conversationId: id})}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -spacing.gutter, marginBottom: -spacing.xs},
});
