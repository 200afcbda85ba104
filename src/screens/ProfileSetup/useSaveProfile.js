import {useDispatch} from 'react-redux';

import {
  api,
  useCreateAddressMutation,
  useRequestEmailVerificationMutation,
  useUpdateAccountMutation,
  useUpdateTasteProfileMutation,
} from '../../api';
import {buildAddressInput} from '../../components/AddressFields';

/** Returns one function per step, each of which saves that step's part of the form. */
export function useSaveProfile(account) {
  const dispatch = useDispatch();
  const [updateAccount] = useUpdateAccountMutation();
  const [requestEmailVerification] = useRequestEmailVerificationMutation();
  const [updateTasteProfile] = useUpdateTasteProfileMutation();
  const [createAddress] = useCreateAddressMutation();

  async function saveName({name, email}) {
    await updateAccount({accountInput: {name}}).unwrap();
    if (!account.email && email.trim().toLowerCase() !== account.pendingEmail) {
      await requestEmailVerification({emailInput: {email}}).unwrap();
    }
  }

  function saveTaste({taste}) {
    return updateTasteProfile({tasteProfileInput: taste}).unwrap();
  }

  async function saveAddress(values) {
    await createAddress({
      addressInput: buildAddressInput(values.name, values),
    }).unwrap();
    // Keeps the button busy until Home opens, so a second tap cannot add a second address.
    await dispatch(
      api.endpoints.getAccount.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
  }

  return {saveName, saveTaste, saveAddress};
}
