import {useListInstitutionsQuery} from '../../api';
import {BankingUnavailable} from '../../components/BankingUnavailable';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {InstitutionForm} from './InstitutionForm';

export function ChooseBankScreen() {
  const query = useListInstitutionsQuery();
  return (
    <Screen header={<ScreenHeader title="Connect a bank" />}>
      <QueryBoundary query={query} skeleton={<CardListSkeleton />}>
        {institutions =>
          institutions.length > 0 ? (
            <InstitutionForm institutions={institutions} />
          ) : (
            <BankingUnavailable />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
