import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {formatPence} from '../../utils/money';
import {getSectorIcon} from '../../utils/sectors';

function describeReason({sector, monthlyCostPence}, {status, advice}) {
  if (status === 'needs_details') {
    return {
      title:
        sector === 'mobile'
          ? 'How much data do you get?'
          : 'How fast is your plan?',
      message: 'Choose the nearest above, so we can compare like for like.',
    };
  }
  if (status === 'no_better_deal') {
    return {
      title: 'No better deal right now',
      message: `No similar plan that we track beats ${formatPence(Number(monthlyCostPence))} a month, once set-up costs and price rises are counted.`,
    };
  }
  return (
    advice.find(({kind}) => kind === 'no_switching') ?? {
      title: 'We can’t compare this one',
      message:
        'The price depends on your own details, so a list price would mislead you.',
    }
  );
}

export function NoDeals({plan, comparison, onBack}) {
  const {title, message} = describeReason(plan, comparison);
  return (
    <EmptyState
      icon={getSectorIcon(plan.sector)}
      sideIcons={['tag-outline', 'scale-balance']}
      title={title}
      message={message}>
      {comparison.status !== 'needs_details' && (
        <Button label="Go back" onPress={onBack} />
      )}
    </EmptyState>
  );
}
