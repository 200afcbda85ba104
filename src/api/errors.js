import {accountErrorMessages} from './errorMessages/account';
import {alertErrorMessages} from './errorMessages/alerts';
import {bankingErrorMessages} from './errorMessages/banking';
import {billErrorMessages} from './errorMessages/bills';
import {feeErrorMessages} from './errorMessages/fees';
import {orderErrorMessages} from './errorMessages/orders';
import {productErrorMessages} from './errorMessages/products';
import {providerErrorMessages} from './errorMessages/providers';
import {shoppingErrorMessages} from './errorMessages/shopping';
import {taskErrorMessages} from './errorMessages/tasks';

const FALLBACK_MESSAGE = 'Something went wrong on our side. Please try again.';

const MESSAGES_BY_CODE = {
  FETCH_ERROR: 'We can’t reach Tuppence. Check your connection and try again.',
  TIMEOUT_ERROR: 'That’s taking longer than it should. Please try again.',
  body_too_large: 'That’s too much to send at once. Please shorten it.',
  file_too_large: 'That file is over 10 MB. Please choose a smaller one.',
  invalid_request: 'Something in there isn’t quite right. Please check it.',
  not_found: 'We can’t find that any more.',
  rate_limited: 'That’s a lot of tries. Please wait a few minutes.',
  ...accountErrorMessages,
  ...feeErrorMessages,
  ...orderErrorMessages,
  ...productErrorMessages,
  ...shoppingErrorMessages,
  ...providerErrorMessages,
  ...taskErrorMessages,
  ...billErrorMessages,
  ...bankingErrorMessages,
  ...alertErrorMessages,
};

/** Returns the API's error code, or RTK Query's status where there was no answer. */
export function getErrorCode(error) {
  return error?.data?.code ?? error?.status;
}

/** Returns a sentence for the user. The API's `detail` is never shown. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE[getErrorCode(error)] ?? FALLBACK_MESSAGE;
}
