import {BottomSheet} from '../../components/BottomSheet';
import {FailureForm} from './FailureForm';
import {PaymentForm} from './PaymentForm';
import {RemovalForm} from './RemovalForm';

const FORMS_BY_NAME = {
  payment: {title: 'Did you pay?', Form: PaymentForm},
  failure: {title: 'What went wrong?', Form: FailureForm},
  removal: {title: 'Remove this checkout?', Form: RemovalForm},
};

/** One sheet for the three ways to finish a checkout, so that one form can lead to another. */
export function CheckoutSheet({
  isOpen,
  formName,
  checkout,
  onOpenForm,
  onClose,
}) {
  const {title, Form} = FORMS_BY_NAME[formName];
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose}>
      <Form
        key={checkout.id}
        checkout={checkout}
        onOpenForm={onOpenForm}
        onClose={onClose}
      />
    </BottomSheet>
  );
}
