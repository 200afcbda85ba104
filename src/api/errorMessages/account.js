export const accountErrorMessages = {
  address_is_default: 'Choose another main address before removing this one.',
  address_limit: 'You can save up to 20 addresses. Remove one to add another.',
  code_expired: 'That code has expired or been used. Ask for a new one below.',
  code_incorrect: 'That code isn’t right. Check the text and try again.',
  code_locked:
    'That’s five wrong codes. Wait 10 minutes and ask for a new one, or use your email.',
  email_already_verified: 'Your email address is already confirmed.',
  email_in_use:
    'That email already has its own Tuppence account. Sign in with it, or add a different address in Settings.',
  export_failed: 'We couldn’t get your file. Please try again.',
  invalid_email: 'Enter an email address like name@example.com.',
  invalid_phone: 'Enter a UK mobile number, like 07700 900123.',
  invalid_postcode: 'Enter a full postcode, like BS1 4DJ.',
  link_expired: 'Links last 15 minutes, and this one has run out.',
  link_invalid: 'We don’t recognise this link. Part of it may be missing.',
  link_used: 'Each link works once, and this one has been used.',
  link_wrong_session: 'Open this link on the phone where you asked for it.',
  phone_sign_in_unavailable:
    'We can’t send texts right now. Please use your email.',
};
