import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {useDeleteStatementMutation} from '../../api';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {spacing} from '../../theme';
import {formatStatementPeriod} from '../../utils/statements';
import {formatCount} from '../../utils/text';

export function StatementCard({statement}) {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteStatement, {isLoading, error, reset}] =
    useDeleteStatementMutation();

  function closeSheet() {
    setIsConfirming(false);
    reset();
  }

  async function handleConfirm() {
    const result = await deleteStatement({importId: statement.id});
    if (!result.error) {
      closeSheet();
      showToast({message: 'Statement deleted.'});
    }
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="file-table-outline"
        title={statement.accountName}
        subtitle={formatStatementPeriod(statement)}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`Delete ${statement.fileName}`}
            color="textMuted"
            size={22}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {formatCount(statement.transactionCount, 'transaction')} ·{' '}
        {statement.fileName}
      </Text>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title="Delete this statement?"
        message="Its transactions and their alerts go too, unless we also have them from your bank or another statement. Your tasks carry on."
        confirmLabel="Delete statement"
        isLoading={isLoading}
        error={error}
        onConfirm={handleConfirm}
        onClose={closeSheet}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: spacing.xs, paddingRight: spacing.xs},
});
