import {useGetPaymentSettingsQuery} from '../api';

/** While loading, and where no fee gateway is configured, there is no card and none is needed. */
export function usePaymentMethod() {
  const {data} = useGetPaymentSettingsQuery();
  return {
    paymentMethod: data?.paymentMethod ?? null,
    needsPaymentMethod: data?.needsPaymentMethod ?? false,
    overduePence: data?.overduePence ?? 0,
  };
}
