import {mdiShieldAlertOutline, mdiShieldCheckOutline} from '@mdi/js';

import {parsePounds} from '../../../../src/utils/money';
import {Icon} from '../../../components/Icon';
import styles from './EmailText.module.css';

const AMOUNT_PATTERN = /(£\s?\d+(?:,\d{3})*(?:\.\d{1,2})?)/;

function highlightAmount(text, amountPence) {
  return text
    .split(AMOUNT_PATTERN)
    .map((part, index) =>
      parsePounds(part) === amountPence ? (
        <mark key={index}>{part}</mark>
      ) : (
        part
      ),
    );
}

function Verification({isVerified}) {
  return (
    <p className={styles.verification} data-is-verified={isVerified}>
      <Icon
        path={isVerified ? mdiShieldCheckOutline : mdiShieldAlertOutline}
        size={16}
      />
      {isVerified
        ? 'Verified as sent by the provider.'
        : 'The sender could not be verified, so nothing was applied.'}
    </p>
  );
}

/** Shows an email as plain text. `amountPence` is the sum that the server read in it. */
export function EmailText({email, amountPence}) {
  const isReply = email.status === 'received';
  return (
    <div className={styles.email}>
      <small>
        {email.address && `${isReply ? 'From' : 'To'} ${email.address} · `}
        <bdi>{email.subject}</bdi>
      </small>
      <p className={styles.text}>
        {amountPence ? highlightAmount(email.body, amountPence) : email.body}
      </p>
      {isReply && <Verification isVerified={email.isVerified} />}
    </div>
  );
}
