import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {ActionBar} from '../../components/ActionBar';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {useIsOffline} from '../../hooks/useIsOffline';
import {AddressPicker} from './AddressPicker';
import {ApprovalFooter} from './ApprovalFooter';
import {ApprovalForm} from './ApprovalForm';
import {useAddressPicker} from './useAddressPicker';
import {useApproval} from './useApproval';
import {useDeliveries} from './useDeliveries';

/** The Prepare checkouts button, and the approval sheet that it opens. */
export function PrepareCheckoutsBar({basket}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPickingAddress, setIsPickingAddress] = useState(false);
  const {deliveries, addresses, selectAddress, resetAddresses} =
    useDeliveries(basket);
  const addressPicker = useAddressPicker(deliveries, addresses, selectAddress);
  const approval = useApproval(basket, deliveries, () => {
    setIsSheetOpen(false);
    resetAddresses();
    navigation.navigate('Checkouts');
  });

  function openSheet() {
    approval.startApproval();
    setIsPickingAddress(false);
    setIsSheetOpen(true);
  }

  function openAddressPicker() {
    addressPicker.selectAllRetailers();
    setIsPickingAddress(true);
  }

  return (
    <ActionBar>
      <Button
        label="Prepare checkouts"
        isDisabled={isOffline || deliveries.length === 0}
        onPress={openSheet}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title={
          isPickingAddress ? 'Where should it go?' : 'Approve your checkouts'
        }
        footer={
          !isPickingAddress &&
          deliveries.length > 0 && (
            <ApprovalFooter basket={basket} approval={approval} />
          )
        }
        onClose={() => setIsSheetOpen(false)}>
        {isPickingAddress ? (
          <AddressPicker
            deliveries={deliveries}
            addresses={addresses}
            picker={addressPicker}
            onDone={() => setIsPickingAddress(false)}
          />
        ) : (
          <ApprovalForm
            basket={basket}
            deliveries={deliveries}
            previousBasket={approval.previousBasket}
            onChangeAddress={openAddressPicker}
          />
        )}
      </BottomSheet>
    </ActionBar>
  );
}
