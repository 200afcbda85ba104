import {StyleSheet, View} from 'react-native';

import {useListContractRemindersQuery} from '../api';
import {useContractReminderActions} from '../hooks/useContractReminderActions';
import {formatLongDate, getUkMoment} from '../utils/dates';
import {Button} from './Button';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {Text} from './Text';

/** Offers a reminder before `contractEndDate`. Renders nothing without one, or if it is too near. */
export function ContractReminder({provider, contractEndDate}) {
  const {currentData} = useListContractRemindersQuery(undefined, {
    skip: !provider?.isUk || !contractEndDate,
  });
  const {createReminder, deleteReminder, isSaving} =
    useContractReminderActions();
  if (!currentData) {
    return null;
  }

  const {noticeDays, reminders} = currentData;
  const reminderDate = getUkMoment(contractEndDate).subtract(
    noticeDays,
    'days',
  );
  if (!reminderDate.isAfter(getUkMoment(), 'day')) {
    return null;
  }

  const reminder = reminders.find(
    candidate =>
      candidate.provider.id === provider.id &&
      candidate.contractEndDate === contractEndDate,
  );
  return (
    <Card style={styles.card}>
      <IconTile
        icon={reminder ? 'bell-check-outline' : 'bell-outline'}
        tone={reminder ? 'success' : 'primary'}
      />
      <View style={styles.text}>
        <Text variant="label">
          {reminder
            ? `Reminder set for ${formatLongDate(reminder.reminderDate)}`
            : 'Want a reminder?'}
        </Text>
        <Text color="textMuted">
          {noticeDays} days before your contract ends
        </Text>
      </View>
      <Button
        variant="link"
        label={reminder ? 'Turn off' : 'Remind me'}
        isLoading={isSaving}
        onPress={() =>
          reminder
            ? deleteReminder(reminder.id)
            : createReminder({providerId: provider.id, contractEndDate})
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
