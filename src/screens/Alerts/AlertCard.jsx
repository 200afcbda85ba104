import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {spacing} from '../../theme';
import {formatPence} from '../../utils/money';
import {AlertEvidence} from './AlertEvidence';

const HEADINGS_BY_KIND = {
  charged_after_cancellation: {
    title: 'Charged after cancelling',
    icon: 'calendar-alert-outline',
    tone: 'error',
  },
  duplicate: {title: 'Charged twice?', icon: 'content-duplicate'},
  rising: {title: 'This bill went up', icon: 'trending-up'},
  recurring: {title: 'Paid every month', icon: 'autorenew'},
};

/** `children` are the card's actions. */
export function AlertCard({alert, children}) {
  const {title, icon, tone} = HEADINGS_BY_KIND[alert.kind];
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={[styles.titles, hasLargeText && styles.wideTitles]}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            <Text variant="caption" weight="medium">
              {alert.merchant}
            </Text>
            {` · ${alert.accountName}`}
          </Text>
        </View>
        {alert.kind === 'rising' ? (
          <Badge tone="accent" label={`+${alert.risePercent}%`} />
        ) : (
          <Text variant="subheading">{formatPence(alert.amountPence)}</Text>
        )}
      </View>
      <AlertEvidence alert={alert} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: {flexGrow: 1, flexBasis: 100},
  // Moves the amount to its own row.
  wideTitles: {flexBasis: '70%'},
});
