import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {spacing} from '../../theme';

const GIFT_LABEL = 'Find a gift';
const INSPIRATION_LABEL = 'Inspire me';

/** Returns the conversations whose title no earlier chip has. */
function listDistinctSearches(conversations) {
  const titles = conversations.map(({title}) => title);
  return conversations.filter(
    ({title}, index) =>
      titles.indexOf(title) === index &&
      ![GIFT_LABEL, INSPIRATION_LABEL].includes(title),
  );
}

export function SearchChips({conversations = []}) {
  const navigation = useNavigation();

  function openChat(params) {
    navigation.navigate('Chat', params);
  }

  return (
    <View style={styles.edgeToEdge}>
      <ChipGroup isScrollable>
        <Chip
          label={GIFT_LABEL}
          icon="gift-outline"
          iconColor="accent"
          onPress={() => openChat({isGift: true})}
        />
        <Chip
          label={INSPIRATION_LABEL}
          icon="lightbulb-on-outline"
          iconColor="primary"
          onPress={() => openChat({message: INSPIRATION_LABEL})}
        />
        {listDistinctSearches(conversations).map(({id, title}) => (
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
