export const TYPE_LABELS = {
  dispute: 'Dispute',
  cancellation: 'Cancellation',
  bill: 'Bill',
};

/** The kinds of offer and of outcome. */
export const KIND_LABELS = {
  lower_price: 'Lower price',
  refund: 'Refund',
  voucher: 'Voucher',
  replacement: 'Replacement',
  exit_fee: 'Exit fee',
  cancellation: 'Cancellation',
};

export const STATUS_BADGES = {
  in_progress: {label: 'In progress', tone: 'primary'},
  needs_decision: {label: 'With the customer', tone: 'violet'},
  succeeded: {label: 'Succeeded', tone: 'success'},
  failed: {label: 'Failed', tone: 'error'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

/** `advice` is the operator's next step. With `hasProviderLink` it is on the provider's page. */
export const QUEUE_REASONS = {
  unverified_sender: {
    label: 'Sender not verified',
    tone: 'warning',
    advice:
      'Check this reply with the provider or the customer before acting on it.',
  },
  unclear_reply: {
    label: 'Reply unclear',
    tone: 'warning',
    advice: 'Read the reply, then enter its offer or ask what they mean.',
  },
  outcome_mismatch: {
    label: 'Outcome differs',
    tone: 'warning',
    advice:
      'The reply isn’t what the customer asked for. Enter it as an offer, or push back.',
  },
  refused: {
    label: 'Provider refused',
    tone: 'accent',
    advice: 'Push back, take it further or mark the task as failed.',
  },
  phone_call_needed: {
    label: 'Phone call needed',
    tone: 'accent',
    advice: 'Call the provider, then log what was said.',
  },
  no_reply: {
    label: 'No reply after 2 chases',
    tone: 'neutral',
    advice: 'Email hasn’t worked. Try calling the provider.',
  },
  bounced: {
    label: 'Email bounced',
    tone: 'error',
    advice: 'A new address resends our email.',
    hasProviderLink: true,
  },
  send_failed: {
    label: 'Email not sending',
    tone: 'error',
    advice: 'Our mail server hasn’t taken this email. We’re still trying.',
    hasProviderLink: true,
  },
  no_contact_address: {
    label: 'Address needed',
    tone: 'blue',
    advice: 'Our email is held until there’s an address.',
    hasProviderLink: true,
  },
  unchecked_provider: {
    label: 'Provider to check',
    tone: 'blue',
    advice: 'Our email is held until this company is checked.',
    hasProviderLink: true,
  },
  offer_rejected: {
    label: 'Offer rejected',
    tone: 'accent',
    advice: 'Ask for a better offer, or mark the task as failed.',
  },
  offer_expired: {
    label: 'Offer expired',
    tone: 'neutral',
    advice: 'Ask the provider whether the offer still stands.',
  },
  customer_responded: {
    label: 'Customer replied',
    tone: 'violet',
    advice: 'Read the customer’s answer and take the next step.',
  },
  request_withdrawn: {
    label: 'Request withdrawn',
    tone: 'neutral',
    advice:
      'Take the next step, or return it to waiting if the provider owes a reply.',
  },
  escalation_approved: {
    label: 'Ready for the ombudsman',
    tone: 'violet',
    advice:
      'Open the case on the scheme’s site, log its reference, then snooze until they decide.',
  },
  outcome_contested: {
    label: 'Outcome contested',
    tone: 'error',
    advice:
      'The customer says this didn’t happen. Check, then refund the fee or keep the outcome.',
  },
};
