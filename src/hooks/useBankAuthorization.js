import {getErrorMessage, useCreateBankAuthorizationMutation} from '../api';
import {useToast} from '../components/Toast';
import {useOpenUrl} from './useOpenUrl';

/** `openConsentPage` resolves to whether the bank supplied its page. It shows any failure. */
export function useBankAuthorization() {
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const [createAuthorization, {isLoading}] =
    useCreateBankAuthorizationMutation();

  async function openConsentPage(institutionId) {
    const {data, error} = await createAuthorization({
      bankAuthorizationInput: {institutionId},
    });
    if (error) {
      showToast({message: getErrorMessage(error)});
      return false;
    }
    await openUrl(data.url);
    return true;
  }

  return {openConsentPage, isOpening: isLoading};
}
