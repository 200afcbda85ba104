import {maxLengths} from '../../api';
import {ChoiceField} from '../../components/ChoiceField';
import {DateField} from '../../components/DateField';
import {FormField} from '../../components/FormField';
import {amountRules} from '../../utils/validation';
import {AccountNumberField} from './AccountNumberField';

const COST_PERIOD_OPTIONS = [
  {value: 'monthly', label: 'Every month'},
  {value: 'yearly', label: 'Every year'},
];

/** The fields of a bill or a cancellation. */
export function PlanFields({form, type}) {
  const {control} = form;

  /** These were read from the bill, and would override the plan that the user types. */
  function clearAllowances() {
    form.setValue('speedMbps', null);
    form.setValue('dataGb', null);
  }

  return (
    <>
      <FormField
        control={control}
        name="cost"
        kind="money"
        label="What you pay"
        rules={amountRules}
      />
      <ChoiceField
        control={control}
        name="costPeriod"
        label="How often"
        options={COST_PERIOD_OPTIONS}
      />
      <AccountNumberField control={control} />
      {type === 'bill' && (
        <FormField
          control={control}
          name="planName"
          label="Your plan (optional)"
          hint="Like “Fibre 150” or “20 GB”, so we can find similar deals."
          maxLength={maxLengths.TaskInput.planName}
          rules={{onChange: clearAllowances}}
        />
      )}
      <DateField
        control={control}
        name="contractEndDate"
        label="Contract end date (optional)"
      />
    </>
  );
}
