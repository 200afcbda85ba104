import {formatShortDate} from '../../../src/utils/dates';
import {
  formatAllowance,
  formatAnnualRise,
  formatTerm,
} from '../../../src/utils/deals';
import {formatPence} from '../../../src/utils/money';
import {getSectorLabel} from '../../../src/utils/sectors';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import styles from './Deals.module.css';

export function DealRow({deal, onEdit, onDelete}) {
  const {providerName, planName, setupPence, annualRisePence} = deal;
  const expiryText = formatShortDate(deal.expiryDate);
  return (
    <tr>
      <td>
        <strong>{providerName}</strong>
        <small>{planName}</small>
      </td>
      <td>
        {getSectorLabel(deal.sector)}
        <small>{formatAllowance(deal)}</small>
      </td>
      <td>
        {formatPence(deal.monthlyPence)}
        {annualRisePence > 0 && (
          <small>{formatAnnualRise(annualRisePence)}</small>
        )}
        {setupPence > 0 && <small>{formatPence(setupPence)} set-up</small>}
      </td>
      <td>
        <strong>{formatPence(deal.averageMonthlyPence)}</strong>
        <small>{formatTerm(deal.termMonths)}</small>
      </td>
      <td>
        {deal.isExpired ? (
          <Badge tone="accent" label={`Expired ${expiryText}`} />
        ) : (
          expiryText
        )}
      </td>
      <td>
        <div className={styles.actions}>
          <Button
            variant="text"
            aria-label={`Edit ${providerName} ${planName}`}
            onClick={() => onEdit(deal)}>
            Edit
          </Button>
          <Button
            variant="text"
            aria-label={`Delete ${providerName} ${planName}`}
            onClick={() => onDelete(deal)}>
            Delete
          </Button>
        </div>
      </td>
    </tr>
  );
}
