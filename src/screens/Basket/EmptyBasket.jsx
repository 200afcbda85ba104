import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {UnpaidCheckoutsBanner} from '../../components/UnpaidCheckoutsBanner';
import {openTab} from '../../navigation/openTab';
import {spacing} from '../../theme';

export function EmptyBasket() {
  const navigation = useNavigation();
  return (
    <>
      <UnpaidCheckoutsBanner style={styles.banner} />
      <EmptyState
        icon="shopping-outline"
        title="Nothing yet; ask for ideas"
        message="One basket for every shop. Tell us what you need and we’ll find the best price.">
        <Button
          label="Ask for ideas"
          onPress={() => navigation.navigate('Chat')}
        />
        <Button
          variant="link"
          label="Browse your store"
          onPress={() => openTab(navigation, 'YourStore')}
        />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.gutter, marginTop: spacing.sm},
});
