import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';

import {ListRow} from '../../components/ListRow';
import {ReadOnlyBanner} from '../../components/ReadOnlyBanner';
import {openTab} from '../../navigation/openTab';
import {ConnectionCard} from './ConnectionCard';
import {DisconnectSheet} from './DisconnectSheet';

export function ConnectionList({connections}) {
  const navigation = useNavigation();
  // The connection outlasts `isOpen`, so that the sheet keeps its text while it closes.
  const [sheet, setSheet] = useState({
    isOpen: false,
    connection: connections[0],
  });
  return (
    <>
      {connections.map(connection => (
        <ConnectionCard
          key={connection.id}
          connection={connection}
          onDisconnect={() => setSheet({isOpen: true, connection})}
        />
      ))}
      <ReadOnlyBanner />
      <View>
        <ListRow
          icon="bell-outline"
          title="Alerts"
          subtitle="See what we’ve found"
          onPress={() => openTab(navigation, 'Savings', {tab: 'alerts'})}
        />
        <ListRow
          icon="file-table-outline"
          title="Statements"
          subtitle="For accounts you haven’t connected"
          onPress={() => navigation.navigate('Statements')}
        />
      </View>
      <DisconnectSheet
        {...sheet}
        onClose={() => setSheet({...sheet, isOpen: false})}
      />
    </>
  );
}
