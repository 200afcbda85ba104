import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatLongDate, formatRecentDate, getUkMoment} from '../../utils/dates';
import {AccountList} from './AccountList';
import {ConnectionActions} from './ConnectionActions';
import {ReconfirmationPrompt} from './ReconfirmationPrompt';

function getBadgeProps({status, syncStatus, needsReconfirmation}) {
  if (status === 'expired') {
    return {label: 'Expired', tone: 'error'};
  }
  if (needsReconfirmation) {
    return {label: 'Needs you', tone: 'warning'};
  }
  if (syncStatus === 'failed') {
    return {label: 'Sync failed', tone: 'accent'};
  }
  return {label: 'Connected', tone: 'success'};
}

function formatSyncTime(syncedAt) {
  return syncedAt
    ? `${formatRecentDate(syncedAt)}, ${getUkMoment(syncedAt).format('HH:mm')}`
    : 'Not yet';
}

export function ConnectionCard({connection, onDisconnect}) {
  const {institution, accountNames, lastSyncedAt, consentExpiresAt} =
    connection;
  const isExpired = connection.status === 'expired';
  return (
    <Card>
      <View style={styles.header}>
        <IconTile
          icon="bank-outline"
          tone={isExpired ? 'neutral' : 'primary'}
        />
        <View style={styles.title}>
          <Text role="heading" variant="subheading" style={styles.name}>
            {institution}
          </Text>
          <Badge {...getBadgeProps(connection)} />
        </View>
      </View>
      {lastSyncedAt && <AccountList accountNames={accountNames} />}
      <View style={styles.details}>
        <DetailRow label="Last synced" value={formatSyncTime(lastSyncedAt)} />
        {!isExpired && (
          <DetailRow
            label="Access until"
            value={formatLongDate(consentExpiresAt)}
          />
        )}
      </View>
      {isExpired && (
        <Banner
          tone="error"
          icon="link-variant-off"
          message="Our access has ended. Reconnect so we can check new payments. Your alerts are still here."
        />
      )}
      {connection.syncStatus === 'failed' && (
        <Banner
          tone="accent"
          icon="sync-alert"
          message="We couldn’t get your latest payments. We’ll try again automatically."
        />
      )}
      {connection.needsReconfirmation && (
        <ReconfirmationPrompt connection={connection} />
      )}
      <ConnectionActions connection={connection} onDisconnect={onDisconnect} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: {flexShrink: 1},
  details: {gap: spacing.sm},
});
