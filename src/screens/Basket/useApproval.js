import {nanoid} from '@reduxjs/toolkit';
import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {
  api,
  getErrorCode,
  getErrorMessage,
  usePrepareCheckoutsMutation,
} from '../../api';
import {useDevice} from '../../device/DeviceContext';

function isPriceChange(error) {
  return getErrorCode(error) === 'price_changed';
}

/** Approves the total on screen. `previousBasket` is the one refused for a changed total. */
export function useApproval(basket, deliveries, onApproved) {
  const dispatch = useDispatch();
  const {haptics} = useDevice();
  const [prepareCheckouts, mutation] = usePrepareCheckoutsMutation();
  const [previousBasket, setPreviousBasket] = useState(null);
  // A retry reuses the key, because a request that timed out can still have succeeded.
  const idempotencyKeyRef = useRef(null);

  function startApproval() {
    idempotencyKeyRef.current = nanoid();
    setPreviousBasket(null);
    mutation.reset();
  }

  async function approveBasket() {
    const {error} = await prepareCheckouts({
      'Idempotency-Key': idempotencyKeyRef.current,
      approvalInput: {
        approvedTotalPence: basket.totalPence,
        addressIdByRetailerId: Object.fromEntries(
          deliveries.map(({retailer, address}) => [retailer.id, address.id]),
        ),
      },
    });
    if (!error) {
      haptics.playLightImpact();
      onApproved();
    } else if (isPriceChange(error)) {
      dispatch(
        api.util.updateQueryData(
          'getBasket',
          undefined,
          () => error.data.quote,
        ),
      );
      setPreviousBasket(basket);
    }
  }

  const hasError = mutation.isError && !isPriceChange(mutation.error);
  return {
    startApproval,
    approveBasket,
    previousBasket,
    isApproving: mutation.isLoading,
    errorMessage: hasError ? getErrorMessage(mutation.error) : undefined,
  };
}
