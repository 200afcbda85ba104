import {useListAlertsPagesQuery} from '../../api';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {openTab} from '../../navigation/openTab';
import {AlertCard} from './AlertCard';
import {useAlertDismissal} from './useAlertDismissal';

export function DismissedAlertsScreen({navigation}) {
  const query = useListAlertsPagesQuery({isDismissed: true});
  const {restoreAlert} = useAlertDismissal();
  return (
    <Screen header={<ScreenHeader title="Dismissed alerts" hasDivider />}>
      <PagedList
        query={query}
        renderItem={({item}) => (
          <AlertCard alert={item}>
            <Button
              isCompact
              variant="secondary"
              label="Restore"
              onPress={() => restoreAlert(item)}
            />
          </AlertCard>
        )}
        skeleton={<CardListSkeleton bodyHeight={96} />}
        emptyState={
          <EmptyState
            icon="bell-off-outline"
            sideIcons={['content-duplicate', 'trending-up']}
            title="Nothing dismissed"
            message="Alerts you dismiss wait here, in case you change your mind.">
            <Button
              label="See your alerts"
              onPress={() => openTab(navigation, 'Savings', {tab: 'alerts'})}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
