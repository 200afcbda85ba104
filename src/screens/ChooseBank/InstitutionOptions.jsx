import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useListBankConnectionsQuery} from '../../api';
import {Banner} from '../../components/Banner';
import {OptionCard} from '../../components/OptionCard';
import {spacing} from '../../theme';

export function InstitutionOptions({institutions, selectedId, onSelect}) {
  const navigation = useNavigation();
  const {data: connections = []} = useListBankConnectionsQuery();
  const connectedIds = connections.map(({institutionId}) => institutionId);

  if (institutions.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon="file-table-outline"
        title="We can’t find that bank"
        message="Import a statement from it instead."
        onPress={() => navigation.navigate('ImportStatement')}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Your bank" style={styles.options}>
      {institutions.map(({id, name}) => (
        <OptionCard
          key={id}
          icon="bank-outline"
          title={name}
          subtitle={
            connectedIds.includes(id) && 'Replaces your current connection'
          }
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({options: {gap: spacing.sm}});
