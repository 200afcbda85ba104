import {formatPence} from '../../../../src/utils/money';
import {getErrorMessage} from '../../../api';
import {Button} from '../../../components/Button';
import {DetailList} from '../../../components/DetailList';
import {Notice} from '../../../components/Notice';

/** Shows the result of `useFeePreview`. */
export function FeePreview({preview, error, refetch, isAmountInvalid}) {
  if (isAmountInvalid) {
    return (
      <Notice tone="warning">Enter an amount in pounds, like 24.99.</Notice>
    );
  }
  if (error && !preview) {
    return (
      <Notice tone="error">
        {getErrorMessage(error)}
        <Button variant="text" onClick={() => refetch()}>
          Retry
        </Button>
      </Notice>
    );
  }
  if (preview && !preview.isAuthorised) {
    return (
      <Notice tone="warning">
        The customer hasn’t agreed to this. Enter it as an offer first.
      </Notice>
    );
  }
  const label = preview?.percent
    ? `Fee to charge (${preview.percent}%)`
    : 'Fee to charge';
  const amount = preview ? formatPence(preview.feePence) : '…';
  return <DetailList valuesByLabel={{[label]: <strong>{amount}</strong>}} />;
}
