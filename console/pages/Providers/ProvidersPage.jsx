import {mdiDomain} from '@mdi/js';
import {useState} from 'react';
import {useParams} from 'react-router';

import {useDebouncedValue} from '../../../src/hooks/useDebouncedValue';
import {EmptyState} from '../../components/EmptyState';
import {SearchField} from '../../components/SearchField';
import {SplitPage} from '../../components/SplitPage';
import {ProviderDetail} from './ProviderDetail';
import {ProviderList} from './ProviderList';

export function ProvidersPage() {
  const {providerId} = useParams();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search.trim());

  return (
    <SplitPage
      title="Providers"
      controls={
        <SearchField
          label="Search providers"
          placeholder="Company name"
          value={search}
          onChange={setSearch}
        />
      }
      list={<ProviderList search={debouncedSearch} />}
      hasSelection={Boolean(providerId)}>
      {providerId ? (
        <ProviderDetail key={providerId} providerId={providerId} />
      ) : (
        <EmptyState
          icon={mdiDomain}
          title="Choose a provider"
          message="We only email addresses entered here. Providers with mail waiting come first."
        />
      )}
    </SplitPage>
  );
}
