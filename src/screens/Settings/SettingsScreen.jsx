import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useGetAccountQuery} from '../../api';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignOutSheet} from '../../components/SignOutSheet';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {spacing} from '../../theme';
import {AccountSection} from './AccountSection';
import {Section} from './Section';

export function SettingsScreen({navigation}) {
  const accountQuery = useGetAccountQuery();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <QueryBoundary query={accountQuery} skeleton={<CardListSkeleton />}>
        {account => (
          <ScrollView contentContainerStyle={styles.content}>
            <AccountSection account={account} />
            <Section title="Shopping">
              <ListRow
                icon="bell-outline"
                title="Price alerts"
                onPress={() => navigation.navigate('PriceWatches')}
              />
            </Section>
            <Section title="Fees">
              <ListRow
                icon="credit-card-outline"
                title="Payment method"
                onPress={() => navigation.navigate('PaymentMethod')}
              />
              <ListRow
                icon="receipt-text-outline"
                title="Fee history"
                onPress={() => navigation.navigate('FeeHistory')}
              />
              <ListRow
                icon="percent-outline"
                title="How fees work"
                onPress={() => navigation.navigate('HowFeesWork')}
              />
            </Section>
            <Button
              variant="secondary"
              label="Sign out"
              onPress={() => setIsSigningOut(true)}
            />
          </ScrollView>
        )}
      </QueryBoundary>
      <SignOutSheet
        isOpen={isSigningOut}
        onClose={() => setIsSigningOut(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.xl, padding: spacing.gutter},
});
