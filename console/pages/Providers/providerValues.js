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
    replyDomains: values.replyDomains.split(/[\s,;]+/).filter(Boolean),
    disputeScheme: values.disputeScheme || null,
  };
}
