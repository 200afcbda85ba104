import isEmail from 'validator/lib/isEmail';

function splitDomains(text) {
  return text.split(/[\s,;]+/).filter(Boolean);
}

export function buildFormValues(provider) {
  return {
    name: provider.name,
    sector: provider.sector,
    isUk: provider.isUk,
    contactEmail: provider.contactEmail ?? '',
    phone: provider.phone ?? '',
    replyDomains: provider.replyDomains.join('\n'),
    disputeScheme: provider.disputeScheme ?? '',
  };
}

export function buildProviderInput(provider, values) {
  const {name, sector, isUk} = values;
  return {
    identity: provider.canEditIdentity ? {name, sector, isUk} : null,
    contactEmail: values.contactEmail,
    phone: values.phone,
    replyDomains: splitDomains(values.replyDomains),
    disputeScheme: values.disputeScheme || null,
  };
}

/** Returns the contact address's domain, unless it is already a reply domain. */
export function findUnlistedDomain({contactEmail, replyDomains}) {
  const address = contactEmail.trim().toLowerCase();
  const domain = address.split('@').at(-1);
  const isListed = splitDomains(replyDomains.toLowerCase()).includes(domain);
  return isEmail(address) && !isListed ? domain : null;
}
