export const bankingErrorMessages = {
  bank_authorization_failed:
    'Your bank didn’t confirm the connection, so we haven’t read anything. Please try again.',
  bank_connection_inactive:
    'Our access to this bank has ended. Reconnect to carry on.',
  bank_consent_denied:
    'Access wasn’t approved at your bank. You can try again, or import a statement instead.',
  bank_rate_limited:
    'Your bank has asked us to wait. We’ll sync as soon as it’s ready.',
  bank_state_invalid:
    'It has already been used, is too old, or belongs to another Tuppence account.',
  bank_unavailable:
    'We can’t reach that bank right now. Please try again soon.',
};
