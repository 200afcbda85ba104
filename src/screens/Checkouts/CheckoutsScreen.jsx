import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FeeProblemBanner} from '../../components/FeeProblemBanner';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {openTab} from '../../navigation/openTab';
import {spacing} from '../../theme';
import {CheckoutCard} from './CheckoutCard';
import {CheckoutProgress} from './CheckoutProgress';
import {CheckoutSheet} from './CheckoutSheet';
import {useCheckoutsQuery} from './useCheckoutsQuery';

export function CheckoutsScreen({navigation}) {
  const query = useCheckoutsQuery();
  const [sheet, setSheet] = useState(null);
  const visitedCheckoutRef = useRef(null);

  function openRetailer(checkout, lineIndex) {
    visitedCheckoutRef.current = checkout;
    navigation.navigate('RetailerCheckout', {
      checkoutId: checkout.id,
      lineIndex,
    });
  }

  // Coming back from a retailer's site asks whether the user paid.
  useFocusEffect(
    useCallback(() => {
      const checkout = visitedCheckoutRef.current;
      visitedCheckoutRef.current = null;
      if (checkout) {
        setSheet({isOpen: true, formName: 'payment', checkout});
      }
    }, []),
  );

  return (
    <Screen
      header={<ScreenHeader title="Checkouts" />}
      offlineMessage="You’re offline. Reconnect to pay.">
      <PagedList
        query={query}
        skeleton={<CardListSkeleton bodyHeight={112} />}
        emptyState={
          <EmptyState
            icon="cart-check"
            title="Nothing to pay"
            message="Approve your basket and each shop’s checkout will be waiting here.">
            <Button
              label="Go to your basket"
              onPress={() => openTab(navigation, 'Basket')}
            />
          </EmptyState>
        }
        ListHeaderComponent={
          <>
            <CheckoutProgress counts={query.currentData?.pages[0]} />
            <FeeProblemBanner style={styles.banner} />
          </>
        }
        renderItem={({item: checkout}) => (
          <CheckoutCard
            checkout={checkout}
            onOpenRetailer={lineIndex => openRetailer(checkout, lineIndex)}
            onOpenForm={formName =>
              setSheet({isOpen: true, formName, checkout})
            }
          />
        )}
        contentContainerStyle={styles.list}
      />
      {sheet && (
        <CheckoutSheet
          {...sheet}
          onOpenForm={formName => setSheet({...sheet, formName})}
          onClose={() => setSheet(current => ({...current, isOpen: false}))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingTop: spacing.sm},
  banner: {marginTop: spacing.md},
});
