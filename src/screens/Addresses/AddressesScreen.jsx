import {ScrollView, StyleSheet, View} from 'react-native';

import {useListAddressesQuery} from '../../api';
import {ActionBar} from '../../components/ActionBar';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {CardListSkeleton} from '../../components/skeleton/CardListSkeleton';
import {Text} from '../../components/Text';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {spacing} from '../../theme';
import {formatAddress} from '../../utils/addresses';

function AddressCard({address, onPress}) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile
        icon={address.isDefault ? 'home-outline' : 'map-marker-outline'}
      />
      <View style={styles.text}>
        <Text variant="subheading">{address.recipientName}</Text>
        <Text color="textMuted">{formatAddress(address)}</Text>
      </View>
      {address.isDefault && <Badge label="Main" />}
      <Icon name="chevron-right" size={22} color="textMuted" />
    </Card>
  );
}

export function AddressesScreen({navigation}) {
  const addressesQuery = useListAddressesQuery();
  const refreshControl = useRefreshControl(addressesQuery.refetch);
  return (
    <Screen header={<ScreenHeader title="Addresses" />}>
      <QueryBoundary
        query={addressesQuery}
        skeleton={<CardListSkeleton cardCount={2} />}>
        {addresses => (
          <>
            <ScrollView
              refreshControl={refreshControl}
              contentContainerStyle={styles.list}>
              {addresses.map(address => (
                <AddressCard
                  key={address.id}
                  address={address}
                  onPress={() => navigation.navigate('EditAddress', {address})}
                />
              ))}
            </ScrollView>
            <ActionBar>
              <Button
                label="Add an address"
                icon="plus"
                onPress={() => navigation.navigate('EditAddress')}
              />
            </ActionBar>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md, padding: spacing.gutter},
  card: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
