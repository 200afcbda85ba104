import {Link} from 'react-router';

import {getSectorLabel} from '../../../src/utils/sectors';
import {formatCount} from '../../../src/utils/text';
import {useGetOperatorProviderQuery} from '../../api';
import {DetailHeader} from '../../components/DetailHeader';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ProviderBadge} from './ProviderBadge';
import styles from './ProviderDetail.module.css';
import {ProviderForm} from './ProviderForm';

export function ProviderDetail({providerId}) {
  const query = useGetOperatorProviderQuery({providerId});
  return (
    <QueryBoundary query={query}>
      {provider => (
        <div className={styles.detail}>
          <DetailHeader
            title={provider.name}
            badge={<ProviderBadge provider={provider} />}
            description={getSectorLabel(provider.sector)}
          />
          {provider.isPendingReview && (
            <Notice tone="warning">
              A customer added this company. Check its name and that it’s in the
              UK: once approved, every customer can find it.
            </Notice>
          )}
          {provider.blockedTaskCount > 0 && (
            <Notice>
              Saving a new address sends the mail waiting on{' '}
              <Link
                to={`/queue?${new URLSearchParams({search: provider.name})}`}>
                {formatCount(provider.blockedTaskCount, 'task')}
              </Link>
              .
            </Notice>
          )}
          <ProviderForm provider={provider} />
        </div>
      )}
    </QueryBoundary>
  );
}
