import {mdiMagnify} from '@mdi/js';

import {getSectorLabel} from '../../../src/utils/sectors';
import {useListOperatorProvidersQuery} from '../../api';
import {EmptyState} from '../../components/EmptyState';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ListLink} from '../../components/SplitPage';
import {ProviderBadge} from './ProviderBadge';

export function ProviderList({search}) {
  const query = useListOperatorProvidersQuery({search});
  return (
    <QueryBoundary query={query}>
      {providers =>
        providers.length === 0 ? (
          <EmptyState
            icon={mdiMagnify}
            title="No providers match"
            message="Try a shorter name."
          />
        ) : (
          <ul aria-label="Providers">
            {providers.map(provider => (
              <ListLink
                key={provider.id}
                to={`/providers/${provider.id}`}
                title={provider.name}
                caption={getSectorLabel(provider.sector)}
                description={provider.contactEmail ?? 'No address yet'}>
                <ProviderBadge provider={provider} />
              </ListLink>
            ))}
          </ul>
        )
      }
    </QueryBoundary>
  );
}
