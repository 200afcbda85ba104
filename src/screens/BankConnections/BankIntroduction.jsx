import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Illustration} from '../../components/Illustration';
import {ListRow} from '../../components/ListRow';
import {ReadOnlyBanner} from '../../components/ReadOnlyBanner';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';

export function BankIntroduction() {
  const navigation = useNavigation();
  return (
    <>
      <View style={styles.heading}>
        <Illustration
          icon="bank-outline"
          sideIcons={['bell-outline', 'piggy-bank-outline']}
        />
        <Text role="heading" variant="title" align="center">
          Spot what you’re overpaying
        </Text>
      </View>
      <View>
        <ListRow
          icon="content-duplicate"
          title="Double charges"
          subtitle="The same payment, taken twice"
        />
        <ListRow
          icon="trending-up"
          title="Rising bills"
          subtitle="Prices that have quietly gone up"
        />
        <ListRow
          icon="calendar-sync-outline"
          title="Subscriptions"
          subtitle="Everything you pay for each month"
        />
      </View>
      <ReadOnlyBanner />
      <Button
        variant="link"
        label="Import a statement instead"
        onPress={() => navigation.navigate('ImportStatement')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: spacing.lg},
});
