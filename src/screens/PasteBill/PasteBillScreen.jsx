import {useIsFocused} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import {maxLengths} from '../../api';
import {Button} from '../../components/Button';
import {DiscardChangesSheet} from '../../components/DiscardChangesSheet';
import {FieldError} from '../../components/FieldError';
import {FormField} from '../../components/FormField';
import {FormLayout} from '../../components/FormLayout';
import {Headline} from '../../components/Headline';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useSubmit} from '../../hooks/useSubmit';
import {useSubmitBill} from '../../hooks/useSubmitBill';
import {formatCount} from '../../utils/text';
import {createRequiredRules} from '../../utils/validation';

const MAX_TEXT_LENGTH = maxLengths.BillInput.text;
const TEXT_RULES = {
  ...createRequiredRules('Paste the text of your bill.'),
  maxLength: {
    value: MAX_TEXT_LENGTH,
    message: `That’s over ${formatCount(MAX_TEXT_LENGTH, 'character')}. Keep just the part with your charges.`,
  },
};

export function PasteBillScreen({route}) {
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const form = useForm({defaultValues: {text: ''}});
  const submitBill = useSubmitBill(route.params.type);
  const {submit, isSubmitting, errorMessage} = useSubmit(form, submitBill);

  return (
    <Screen
      header={<ScreenHeader />}
      offlineMessage="You’re offline. Reconnect to add a bill.">
      <FormLayout
        actions={
          <>
            <FieldError message={errorMessage} />
            <Button
              label="Read my bill"
              isLoading={isSubmitting}
              isDisabled={isOffline}
              onPress={submit}
            />
          </>
        }>
        <Headline
          title="Paste an email"
          subtitle="Copy all of it, and we’ll pick out the details."
        />
        <FormField
          control={form.control}
          name="text"
          label="Text of your bill"
          hint="We delete the text as soon as we’ve read it."
          rules={TEXT_RULES}
          multiline
          rows={12}
          autoFocus
          autoCorrect={false}
        />
      </FormLayout>
      <DiscardChangesSheet hasChanges={form.formState.isDirty && isFocused} />
    </Screen>
  );
}
