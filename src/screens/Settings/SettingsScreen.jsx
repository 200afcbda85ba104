import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useGetAccountQuery} from '../../api';
import {Button} from '../../components/Button';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SignOutSheet} from '../../components/SignOutSheet';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {spacing} from '../../theme';
import {AccountSection} from './AccountSection';

export function SettingsScreen() {
  const accountQuery = useGetAccountQuery();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <QueryBoundary query={accountQuery} skeleton={<CardListSkeleton />}>
        {account => (
          <ScrollView contentContainerStyle={styles.content}>
            <AccountSection account={account} />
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
