// Converts between a task and its form, whose amounts and dates are text.
import {formatDateForInput, parseTypedDate} from '../../utils/dates';
import {formatPenceForInput, parsePounds} from '../../utils/money';
import {DISPUTE_REASONS} from '../../utils/tasks';

/** `source` is a saved task or the route's `prefill`. */
export function getFormValues(source) {
  return {
    provider: source.provider ?? null,
    orderId: source.orderId ?? null,
    description: source.description ?? '',
    accountNumber: source.accountNumber ?? '',
    planName: source.planName ?? '',
    speedMbps: source.speedMbps ?? null,
    dataGb: source.dataGb ?? null,
    cost: formatPenceForInput(source.costPence),
    costPeriod: source.costPeriod ?? 'monthly',
    contractEndDate: formatDateForInput(source.contractEndDate),
    disputeReason: source.disputeReason ?? null,
    remedy: source.remedy ?? 'refund',
    claimedAmount: formatPenceForInput(source.claimedPence),
    incidentDate: formatDateForInput(source.incidentDate),
    cancellationDate: formatDateForInput(source.cancellationDate),
    uploads: source.uploads ?? source.attachments ?? [],
    merchantKey: source.merchantKey ?? null,
    alertId: source.alertId ?? null,
  };
}

/** The form keeps a chosen replacement when the reason changes to one that cannot have it. */
export function resolveRemedy(disputeReason, remedy) {
  return DISPUTE_REASONS[disputeReason]?.isAboutGoods ? remedy : 'refund';
}

export function buildTaskInput({
  provider,
  cost,
  claimedAmount,
  uploads,
  ...values
}) {
  const remedy = resolveRemedy(values.disputeReason, values.remedy);
  return {
    ...values,
    providerId: provider?.id ?? null,
    accountNumber: values.accountNumber.trim() || null,
    planName: values.planName.trim() || null,
    costPence: parsePounds(cost) || null,
    contractEndDate: parseTypedDate(values.contractEndDate),
    remedy,
    claimedPence: (remedy === 'refund' && parsePounds(claimedAmount)) || null,
    incidentDate: parseTypedDate(values.incidentDate),
    cancellationDate: parseTypedDate(values.cancellationDate),
    uploadIds: uploads.map(upload => upload.id),
  };
}
