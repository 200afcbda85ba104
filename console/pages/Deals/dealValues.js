// Converts between a deal and the text of its form.
import {UNLIMITED_DATA_GB} from '../../../src/utils/deals';
import {formatPenceForInput, parsePounds} from '../../../src/utils/money';
import {getSectorLabel} from '../../../src/utils/sectors';

export const LABELS_BY_SECTOR = Object.fromEntries(
  ['broadband', 'mobile', 'tv', 'streaming', 'gym'].map(sector => [
    sector,
    getSectorLabel(sector),
  ]),
);

export function buildFormValues(deal) {
  const hasUnlimitedData = deal.dataGb === UNLIMITED_DATA_GB;
  return {
    providerName: deal.providerName ?? '',
    planName: deal.planName ?? '',
    sector: deal.sector ?? 'broadband',
    speedMbps: String(deal.speedMbps ?? ''),
    dataGb: hasUnlimitedData ? '' : String(deal.dataGb ?? ''),
    hasUnlimitedData,
    monthlyPrice: formatPenceForInput(deal.monthlyPence),
    setupCost: formatPenceForInput(deal.setupPence),
    annualRise: formatPenceForInput(deal.annualRisePence),
    termMonths: String(deal.termMonths ?? ''),
    expiryDate: deal.expiryDate ?? '',
    url: deal.url ?? '',
  };
}

export function buildDealInput(values) {
  const {providerName, planName, sector, expiryDate} = values;
  const dataGb = values.hasUnlimitedData
    ? UNLIMITED_DATA_GB
    : Number(values.dataGb);
  return {
    providerName,
    planName,
    sector,
    expiryDate,
    speedMbps: sector === 'broadband' ? Number(values.speedMbps) : null,
    dataGb: sector === 'mobile' ? dataGb : null,
    monthlyPence: parsePounds(values.monthlyPrice),
    setupPence: parsePounds(values.setupCost) ?? 0,
    annualRisePence: parsePounds(values.annualRise) ?? 0,
    termMonths: Number(values.termMonths),
    url: values.url.trim() || null,
  };
}
