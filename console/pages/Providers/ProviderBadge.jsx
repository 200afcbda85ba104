import {Badge} from '../../components/Badge';

export function ProviderBadge({provider}) {
  if (provider.isPendingReview) {
    return <Badge tone="warning" label="Needs checking" />;
  }
  if (!provider.isUk) {
    return <Badge label="Outside the UK" />;
  }
  return (
    provider.blockedTaskCount > 0 && (
      <Badge tone="accent" label="Mail waiting" />
    )
  );
}
