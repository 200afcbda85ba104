import {maxLengths} from '../../api';
import {FormField} from '../../components/FormField';
import {createRequiredRules} from '../../utils/validation';

export function AccountNumberField({control, isOrder = false}) {
  return (
    <FormField
      control={control}
      name="accountNumber"
      label={isOrder ? 'Order number' : 'Account number'}
      hint={`Or the email address you ${isOrder ? 'ordered' : 'signed up'} with.`}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={maxLengths.TaskInput.accountNumber}
      rules={createRequiredRules('Enter the number, or your email address.')}
    />
  );
}
