import {useNavigation} from '@react-navigation/native';
import {useForm, useWatch} from 'react-hook-form';
import {useDispatch} from 'react-redux';

import {api, getErrorMessage, maxLengths} from '../../api';
import {uploadFile} from '../../api/uploadFile';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {FieldError} from '../../components/FieldError';
import {FormField} from '../../components/FormField';
import {FormLayout} from '../../components/FormLayout';
import {Headline} from '../../components/Headline';
import {useToast} from '../../components/Toast';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useSubmit} from '../../hooks/useSubmit';
import {openTab} from '../../navigation/openTab';
import {formatCount} from '../../utils/text';
import {createRequiredRules} from '../../utils/validation';
import {LatestRowsCard, SummaryCard} from './PreviewCards';

const accountNameRules = createRequiredRules(
  'Name the account, like Joint account.',
);

function describeImport({addedCount, newAlertCount}) {
  if (addedCount === 0) {
    return 'We already had all of those transactions.';
  }
  const alertText =
    newAlertCount > 0
      ? formatCount(newAlertCount, 'new alert')
      : 'No new alerts';
  return `Added ${formatCount(addedCount, 'transaction')}. ${alertText}.`;
}

function AccountChips({form, names}) {
  const accountName = useWatch({control: form.control, name: 'accountName'});
  return (
    <ChipGroup role="radiogroup" aria-label="Your accounts">
      {names.map(name => (
        <Chip
          key={name}
          role="radio"
          label={name}
          isSelected={name === accountName}
          onPress={() =>
            form.setValue('accountName', name, {shouldValidate: true})
          }
        />
      ))}
    </ChipGroup>
  );
}

/** `statement` is the result of useStatementPreview. */
export function ImportForm({statement}) {
  const {source, preview, error, isReading} = statement;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const form = useForm({defaultValues: {accountName: ''}});

  const {submit, isSubmitting, errorMessage} = useSubmit(form, async values => {
    const fields = {...source.fields, ...values};
    const result = await dispatch(
      uploadFile({path: '/statements', file: source.file, fields}),
    );
    dispatch(api.util.invalidateTags(['Statements', 'Alerts']));
    openTab(navigation, 'Savings', {tab: 'alerts'});
    showToast({message: describeImport(result)});
  });

  return (
    <FormLayout
      actions={
        <>
          <FieldError
            message={errorMessage ?? (error && getErrorMessage(error))}
          />
          <Button
            label={`Import ${formatCount(preview.transactionCount, 'transaction')}`}
            isLoading={isSubmitting}
            isDisabled={isOffline || isReading}
            onPress={submit}
          />
        </>
      }>
      <Headline
        title="Here’s what we read"
        subtitle="Nothing is saved until you import it."
      />
      <SummaryCard
        preview={preview}
        fileName={source.file.name}
        onChangeFile={statement.clearFile}
      />
      <FormField
        control={form.control}
        name="accountName"
        rules={accountNameRules}
        label="Which account is it from?"
        placeholder="Joint account, Travel card…"
        maxLength={maxLengths.StatementImportInput.accountName}
      />
      {preview.accountNames.length > 0 && (
        <AccountChips form={form} names={preview.accountNames} />
      )}
      <LatestRowsCard rows={preview.latestRows} />
      {preview.isSpendingPositive !== null && (
        <Button
          variant="link"
          icon="swap-vertical"
          label="Swap money in and out"
          isLoading={isReading}
          onPress={() =>
            statement.chooseSpendingSign(!preview.isSpendingPositive)
          }
        />
      )}
    </FormLayout>
  );
}
