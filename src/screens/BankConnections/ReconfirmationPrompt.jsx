import {StyleSheet, View} from 'react-native';

import {getErrorMessage, useReconfirmBankConnectionMutation} from '../../api';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useIsOffline} from '../../hooks/useIsOffline';
import {colors, radii, spacing} from '../../theme';
import {formatLongDate} from '../../utils/dates';

export function ReconfirmationPrompt({connection}) {
  const isOffline = useIsOffline();
  const showToast = useToast();
  const [reconfirmConnection, {isLoading}] =
    useReconfirmBankConnectionMutation();

  async function reconfirmConsent() {
    const {data, error} = await reconfirmConnection({
      connectionId: connection.id,
    });
    showToast({
      message: error
        ? getErrorMessage(error)
        : `You’re connected until ${formatLongDate(data.consentExpiresAt)}.`,
    });
  }

  return (
    <View style={styles.prompt}>
      <View>
        <Text variant="label">Still happy to share?</Text>
        <Text color="textMuted">
          We ask every 90 days. Confirm that we can keep reading these accounts’
          details and transactions.
        </Text>
      </View>
      <Button
        isCompact
        label="Keep sharing"
        isLoading={isLoading}
        isDisabled={isOffline}
        onPress={reconfirmConsent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.warningSurface,
  },
});
