import {formatPence} from './money';
import {formatCount} from './text';

/** The API's `dataGb` for an unlimited allowance. */
export const UNLIMITED_DATA_GB = 10_000;

/** "150 Mbps", "20 GB" or "Unlimited data"; null for a plan that has neither measure. */
export function formatAllowance({speedMbps, dataGb}) {
  if (speedMbps) {
    return `${speedMbps} Mbps`;
  }
  if (dataGb) {
    return dataGb === UNLIMITED_DATA_GB ? 'Unlimited data' : `${dataGb} GB`;
  }
  return null;
}

export function formatTerm(termMonths) {
  return termMonths === 1
    ? 'Rolling monthly'
    : formatCount(termMonths, 'month');
}

export function formatSetupCost(setupPence) {
  return setupPence > 0 ? formatPence(setupPence) : 'None';
}

export function formatAnnualRise(annualRisePence) {
  return annualRisePence > 0
    ? `+${formatPence(annualRisePence)} each April`
    : 'None';
}

/** Returns the arguments of `compareDeals`. An empty value would be sent as text, so it is omitted. */
export function buildComparisonArguments(plan) {
  return {
    sector: plan.sector,
    monthlyCostPence: plan.monthlyCostPence,
    planName: plan.planName || undefined,
    speedMbps: plan.speedMbps || undefined,
    dataGb: plan.dataGb || undefined,
    contractEndDate: plan.contractEndDate || undefined,
  };
}
