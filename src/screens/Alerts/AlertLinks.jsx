import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useGetAlertSummaryQuery, useGetCapabilitiesQuery} from '../../api';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {spacing} from '../../theme';

export function AlertLinks() {
  const navigation = useNavigation();
  const {data: capabilities} = useGetCapabilitiesQuery();
  const {data: summary} = useGetAlertSummaryQuery();
  return (
    <View style={styles.edgeToEdge}>
      <ChipGroup isScrollable>
        {capabilities?.bankConnections && (
          <Chip
            icon="bank-outline"
            label="Banks"
            onPress={() => navigation.navigate('BankConnections')}
          />
        )}
        <Chip
          icon="file-table-outline"
          label="Statements"
          onPress={() => navigation.navigate('Statements')}
        />
        {summary?.dismissedCount > 0 && (
          <Chip
            icon="bell-off-outline"
            label="Dismissed"
            onPress={() => navigation.navigate('DismissedAlerts')}
          />
        )}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: {marginHorizontal: -spacing.gutter, marginVertical: -spacing.xs},
});
