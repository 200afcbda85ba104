import {ScrollView, StyleSheet} from 'react-native';

import {useGetCapabilitiesQuery} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {BankingUnavailable} from '../../components/BankingUnavailable';
import {Button} from '../../components/Button';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {useBankConnectionsQuery} from '../../hooks/useBankConnectionsQuery';
import {useIsOffline} from '../../hooks/useIsOffline';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {BankIntroduction} from './BankIntroduction';
import {ConnectionList} from './ConnectionList';

export function BankConnectionsScreen({navigation}) {
  const query = useBankConnectionsQuery();
  const canConnect = useGetCapabilitiesQuery().data?.bankConnections ?? true;
  const refreshControl = useRefreshControl(query.refetch);
  const isOffline = useIsOffline();

  function renderConnections(connections) {
    const isEmpty = connections.length === 0;
    if (isEmpty && !canConnect) {
      return <BankingUnavailable />;
    }
    return (
      <>
        <ScrollView
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}>
          {isEmpty ? (
            <BankIntroduction />
          ) : (
            <ConnectionList connections={connections} />
          )}
        </ScrollView>
        {canConnect && (
          <ActionBar>
            <Button
              label={isEmpty ? 'Choose your bank' : 'Connect another bank'}
              variant={isEmpty ? 'primary' : 'secondary'}
              isDisabled={isOffline}
              onPress={() => navigation.navigate('ChooseBank')}
            />
          </ActionBar>
        )}
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Bank connections" />}>
      <QueryBoundary
        query={query}
        skeleton={<CardListSkeleton cardCount={1} bodyHeight={140} />}>
        {renderConnections}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.gutter},
});
