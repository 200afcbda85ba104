import {useGetCheckoutQuery} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {InAppBrowser} from '../../components/InAppBrowser';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {AddressCopyBar} from './AddressCopyBar';
import {ProductPageStepper} from './ProductPageStepper';

/** The retailer's site. Where nothing is prefilled, `lineIndex` selects a line's product page. */
export function RetailerCheckoutScreen({navigation, route}) {
  const query = useGetCheckoutQuery({checkoutId: route.params.checkoutId});
  const checkout = query.currentData;

  if (checkout?.status !== 'ready') {
    return (
      <Screen header={<ScreenHeader isModal title="Checkout" />}>
        <QueryBoundary
          query={query}
          skeleton={<CardListSkeleton cardCount={2} bodyHeight={160} />}>
          {() => (
            <EmptyState
              icon="cart-check"
              title="Nothing to pay here"
              message="This checkout isn’t waiting for a payment.">
              <Button
                label="See your checkouts"
                onPress={() => navigation.popTo('Checkouts')}
              />
            </EmptyState>
          )}
        </QueryBoundary>
      </Screen>
    );
  }

  const {lines, prefill} = checkout;
  const requestedIndex = Number(route.params.lineIndex);
  const lineIndex = lines[requestedIndex] ? requestedIndex : 0;
  const footer = prefill !== 'items_and_address' && (
    <ActionBar>
      {prefill === 'none' && (
        <ProductPageStepper
          lines={lines}
          lineIndex={lineIndex}
          onChange={index => navigation.setParams({lineIndex: index})}
        />
      )}
      <AddressCopyBar address={checkout.address} />
    </ActionBar>
  );
  return (
    <InAppBrowser
      url={
        prefill === 'none' ? lines[lineIndex].productUrl : checkout.retailerLink
      }
      footer={footer}
      onClose={() => navigation.goBack()}
    />
  );
}
