import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useContractReminderActions} from '../../hooks/useContractReminderActions';
import {spacing} from '../../theme';
import {formatLongDate} from '../../utils/dates';
import {getSectorIcon} from '../../utils/sectors';

export function ReminderCard({reminder}) {
  const navigation = useNavigation();
  const {deleteReminder, isSaving} = useContractReminderActions();
  const {provider, contractEndDate, reminderDate, isSent} = reminder;
  const deleteLabel = isSent ? 'Dismiss' : 'Turn off';
  return (
    <Card style={styles.card}>
      <ListRow
        icon={getSectorIcon(provider.sector)}
        title={provider.name}
        subtitle={`Ends ${formatLongDate(contractEndDate)}`}
        trailing={
          <Button
            variant="link"
            label={deleteLabel}
            aria-label={`${deleteLabel} the ${provider.name} reminder`}
            isLoading={isSaving}
            onPress={() => deleteReminder(reminder.id)}
          />
        }
      />
      {isSent ? (
        <Button
          isCompact
          label="Lower this bill"
          onPress={() =>
            navigation.navigate('TaskForm', {
              type: 'bill',
              prefill: {provider, contractEndDate},
            })
          }
        />
      ) : (
        <Banner
          tone="neutral"
          icon="bell-outline"
          message={`We’ll remind you on ${formatLongDate(reminderDate)}`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingTop: spacing.xs},
});
