import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useDevice} from '../../device/DeviceContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useBankConnectionsQuery} from '../../hooks/useBankConnectionsQuery';
import {openTab} from '../../navigation/openTab';

function describeFirstSync({syncStatus, lastSyncedAt}) {
  if (syncStatus === 'syncing') {
    return 'We’re reading up to 13 months of payments. You can leave this screen while we work.';
  }
  return lastSyncedAt
    ? 'We’ve read your payments, and we’ll check new ones every day. Tuppence cannot move money.'
    : 'Your bank hasn’t sent your payments yet. You can try again from your bank connections.';
}

export function ConnectionSuccess({connection}) {
  const navigation = useNavigation();
  const {haptics} = useDevice();
  const {data: connections} = useBankConnectionsQuery();
  const latest =
    connections?.find(({id}) => id === connection.id) ?? connection;
  const isSyncing = latest.syncStatus === 'syncing';
  const message = describeFirstSync(latest);

  useAnnouncement(message);
  useEffect(() => {
    haptics.playLightImpact();
  }, [haptics]);

  return (
    <EmptyState
      icon="bank-check"
      sideIcons={['bell-outline', 'shield-check-outline']}
      title={`${connection.institution} is connected`}
      message={message}>
      <Button
        label={isSyncing ? 'Reading payments' : 'See your alerts'}
        isLoading={isSyncing}
        onPress={() => openTab(navigation, 'Savings', {tab: 'alerts'})}
      />
      <Button
        variant="link"
        label="Bank connections"
        onPress={() => navigation.popTo('BankConnections')}
      />
    </EmptyState>
  );
}
