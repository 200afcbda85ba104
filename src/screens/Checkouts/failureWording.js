const MESSAGE_BY_REASON = {
  sold_out: 'At least one of these has just sold out here.',
  price_increased: 'The price has gone up here.',
  broken_link: 'The shop’s link didn’t work.',
  address_undeliverable: 'This shop can’t deliver to that address.',
  retailer_error: 'This shop’s checkout isn’t working just now.',
};

export function formatLineTitle({title, variantLabel}) {
  return variantLabel ? `${title} (${variantLabel})` : title;
}

/** The lines known to have caused the failure. A checkout's only line is what sold out. */
export function listFailureCauses({failureReason, lines}) {
  return failureReason === 'sold_out' && lines.length === 1
    ? lines
    : lines.filter(line => line.isFailureCause);
}

function describeCause(line, failureReason) {
  const title = formatLineTitle(line);
  if (failureReason === 'price_increased') {
    return `${title} now costs more here.`;
  }
  return line.stockCount
    ? `This shop has only ${line.stockCount} left of ${title}.`
    : `${title} has just sold out here.`;
}

export function describeFailure(checkout) {
  const {failureReason} = checkout;
  const sentences = listFailureCauses(checkout).map(line =>
    describeCause(line, failureReason),
  );
  return sentences.join(' ') || MESSAGE_BY_REASON[failureReason];
}
