import {flattenPages, useListStatementsPagesQuery} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {StatementCard} from './StatementCard';

export function StatementsScreen({navigation}) {
  const query = useListStatementsPagesQuery();
  const importButton = (
    <Button
      label="Import a statement"
      onPress={() => navigation.navigate('ImportStatement')}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Statements" hasDivider />}>
      <PagedList
        query={query}
        renderItem={({item}) => <StatementCard statement={item} />}
        skeleton={<CardListSkeleton bodyHeight={12} />}
        emptyState={
          <EmptyState
            icon="file-table-outline"
            sideIcons={['bank-outline', 'credit-card-outline']}
            title="No statements yet"
            message="Get alerts for any account or card, without connecting your bank.">
            {importButton}
          </EmptyState>
        }
      />
      {flattenPages(query.currentData).length > 0 && (
        <ActionBar>{importButton}</ActionBar>
      )}
    </Screen>
  );
}
