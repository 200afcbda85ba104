import {useNavigation} from '@react-navigation/native';

import {useGetAlertSummaryQuery, useGetCapabilitiesQuery} from '../../api';
import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';

export function AlertLinks() {
  const navigation = useNavigation();
  const {data: capabilities} = useGetCapabilitiesQuery();
  const {data: summary} = useGetAlertSummaryQuery();
  return (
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
  );
}
