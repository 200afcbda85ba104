import {useForm} from 'react-hook-form';

import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {FormField} from '../../components/FormField';
import {
  formatPenceForInput,
  formatPenceShort,
  parsePounds,
} from '../../utils/money';
import {amountRules} from '../../utils/validation';

const PRESETS_PENCE = [2500, 5000, 10000, 25000];
const MAX_BUDGET_PENCE = 100_000_000;

const budgetRules = {
  validate: {
    isAmount: amountRules.validate,
    isWithinLimit: text =>
      parsePounds(text) <= MAX_BUDGET_PENCE ||
      `Enter up to ${formatPenceShort(MAX_BUDGET_PENCE)}.`,
  },
};

/** `onSave` takes the budget in pence, or null to remove it. */
export function BudgetSheet({isOpen, budgetMaxPence, onSave, onClose}) {
  const form = useForm({values: {amount: formatPenceForInput(budgetMaxPence)}});
  const submit = form.handleSubmit(({amount}) => onSave(parsePounds(amount)));
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title="Set a budget">
      <FormField
        control={form.control}
        name="amount"
        kind="money"
        label="The most you’d spend"
        hint="Includes delivery and our fee."
        rules={budgetRules}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <ChipGroup>
        {PRESETS_PENCE.map(pence => (
          <Chip
            key={pence}
            label={formatPenceShort(pence)}
            onPress={() => onSave(pence)}
          />
        ))}
      </ChipGroup>
      <Button label="Set budget" onPress={submit} />
      {Boolean(budgetMaxPence) && (
        <Button
          variant="link"
          label="Remove budget"
          onPress={() => onSave(null)}
        />
      )}
    </BottomSheet>
  );
}
