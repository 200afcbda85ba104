import {useNavigation} from '@react-navigation/native';
import {ScrollView, StyleSheet, View} from 'react-native';

import {useGetPaymentSettingsQuery} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FeeProblemBanner} from '../../components/FeeProblemBanner';
import {ListRow} from '../../components/ListRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/skeleton/Skeleton';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../hooks/useIsOffline';
import {radii, spacing} from '../../theme';
import {RemoveCardButton} from './RemoveCardButton';
import {SavedCard} from './SavedCard';

function PaymentMethodSkeleton() {
  return (
    <View style={styles.content}>
      <Skeleton height={196} radius={radii.sheet} />
      <Skeleton />
      <Skeleton width="60%" />
    </View>
  );
}

function NoCardState({needsPaymentMethod}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <EmptyState
      icon="credit-card-outline"
      sideIcons={['lock-outline', 'shield-check-outline']}
      title={needsPaymentMethod ? 'No card saved' : 'No card needed'}
      message={
        needsPaymentMethod
          ? 'Add one for our fees. We only charge a fee that you’ve approved.'
          : 'We aren’t taking card payments yet. Your fees are listed in your fee history.'
      }>
      {needsPaymentMethod ? (
        <Button
          label="Add a card"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('AddCard')}
        />
      ) : (
        <Button
          label="See fee history"
          onPress={() => navigation.navigate('FeeHistory')}
        />
      )}
      <Button
        variant="link"
        label="How fees work"
        onPress={() => navigation.navigate('HowFeesWork')}
      />
    </EmptyState>
  );
}

function CardDetails({paymentMethod, isDeclined}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <FeeProblemBanner />
        <SavedCard paymentMethod={paymentMethod} />
        <Text color="textMuted">
          This card only pays fees that you’ve approved. You pay shops on their
          own sites, and we never see your full card number.
        </Text>
        <View>
          <ListRow
            icon="receipt-text-outline"
            title="Fee history"
            onPress={() => navigation.navigate('FeeHistory')}
          />
          <ListRow
            icon="help-circle-outline"
            title="How fees work"
            onPress={() => navigation.navigate('HowFeesWork')}
          />
        </View>
      </ScrollView>
      <ActionBar>
        <Button
          label="Change card"
          variant={isDeclined ? 'primary' : 'secondary'}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('AddCard')}
        />
      </ActionBar>
    </>
  );
}

export function PaymentMethodScreen() {
  const settingsQuery = useGetPaymentSettingsQuery();
  return (
    <Screen
      header={
        <ScreenHeader
          title="Payment method"
          action={settingsQuery.data?.paymentMethod && <RemoveCardButton />}
        />
      }>
      <QueryBoundary query={settingsQuery} skeleton={<PaymentMethodSkeleton />}>
        {({paymentMethod, needsPaymentMethod, overduePence}) =>
          paymentMethod ? (
            <CardDetails
              paymentMethod={paymentMethod}
              isDeclined={overduePence > 0}
            />
          ) : (
            <NoCardState needsPaymentMethod={needsPaymentMethod} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.gutter},
});
