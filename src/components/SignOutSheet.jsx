import {useDispatch} from 'react-redux';

import {signOut} from '../store/signOut';
import {ConfirmSheet} from './ConfirmSheet';

export function SignOutSheet({isOpen, onClose}) {
  const dispatch = useDispatch();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Sign out?"
      message="We’ll clear what’s saved on this phone, including any messages that haven’t been sent. Your account stays as it is."
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}
