import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';

const BUDGET_BANDS = [
  {label: 'Under £25', budgetMinPence: 0, budgetMaxPence: 2500},
  {label: '£25 to £75', budgetMinPence: 2500, budgetMaxPence: 7500},
  {label: '£75 to £200', budgetMinPence: 7500, budgetMaxPence: 20_000},
  {label: 'Over £200', budgetMinPence: 20_000, budgetMaxPence: null},
  {label: 'It depends', budgetMinPence: 0, budgetMaxPence: null},
];

/** `budget`, and the argument of `onChange`, is `{budgetMinPence, budgetMaxPence}`. */
export function BudgetBandPicker({budget, onChange}) {
  return (
    <ChipGroup role="radiogroup" aria-label="Usual budget">
      {BUDGET_BANDS.map(({label, ...band}) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={
            band.budgetMinPence === budget.budgetMinPence &&
            band.budgetMaxPence === budget.budgetMaxPence
          }
          onPress={() => onChange(band)}
        />
      ))}
    </ChipGroup>
  );
}
