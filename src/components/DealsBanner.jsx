import {useNavigation} from '@react-navigation/native';

import {useCompareDealsQuery} from '../api';
import {useDebouncedValue} from '../hooks/useDebouncedValue';
import {buildComparisonArguments} from '../utils/deals';
import {formatPence, formatPenceShort} from '../utils/money';
import {Banner} from './Banner';

function describeComparison({status, results: [best]}, sector) {
  if (best) {
    return {
      tone: 'success',
      title: `Similar plans start at ${formatPence(best.deal.averageMonthlyPence)}`,
      message: `You could save up to ${formatPenceShort(best.yearlySavingPence)} a year`,
    };
  }
  if (status === 'needs_details') {
    const measure = sector === 'mobile' ? 'data allowance' : 'speed';
    return {
      tone: 'primary',
      title: 'Is there a cheaper plan?',
      message: `Choose your ${measure} to find out`,
    };
  }
  return {
    tone: 'neutral',
    title: 'No better deal right now',
    message: 'We can still ask for a lower price',
  };
}

/**
 * Summarises the deals for `provider` and `monthlyCostPence`, and opens Compare. The other props
 * are optional: `planName`, `speedMbps`, `dataGb`, `contractEndDate`, and the `billId` or
 * unapproved `taskId` to which Compare can save a speed or data allowance.
 */
export function DealsBanner({provider, billId, taskId, ...plan}) {
  const navigation = useNavigation();
  const comparisonArguments = buildComparisonArguments({
    ...plan,
    sector: provider?.sector,
    monthlyCostPence: useDebouncedValue(plan.monthlyCostPence),
    planName: useDebouncedValue(plan.planName),
  });
  const isIncomplete = !provider?.isUk || !comparisonArguments.monthlyCostPence;
  const {
    data: comparison,
    currentData,
    error,
  } = useCompareDealsQuery(comparisonArguments, {skip: isIncomplete});

  // The previous answer stays only while the next one loads.
  const isUnknown = isIncomplete || !comparison || (error && !currentData);
  if (isUnknown || comparison.status === 'not_comparable') {
    return null;
  }
  return (
    <Banner
      icon="tag-outline"
      actionLabel="Compare"
      onPress={() =>
        navigation.navigate('CompareDeals', {
          ...comparisonArguments,
          providerName: provider.name,
          billId,
          taskId,
        })
      }
      {...describeComparison(comparison, provider.sector)}
    />
  );
}
