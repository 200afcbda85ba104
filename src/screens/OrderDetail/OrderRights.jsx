import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Headline} from '../../components/Headline';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatLongDate} from '../../utils/dates';
import {RightCard} from './RightCard';
import {RightsSheet} from './RightsSheet';

function formatFootnote(rights) {
  const repairRight = rights.find(
    right => right.kind === 'repair_or_replacement',
  );
  if (!repairRight) {
    return 'If it’s lost or damaged on the way, that’s for the shop to put right. You can already cancel most things, no reason needed.';
  }
  const date = formatLongDate(repairRight.deadlineDate);
  return `After that, you can still ask for a faulty item to be repaired or replaced. A fault found by ${date} is taken to have been there from the start.`;
}

export function OrderRights({order}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {rights, deliveredDate, placedAt} = order;
  return (
    <View style={styles.section}>
      <Headline
        variant="heading"
        title="Your rights"
        subtitle={
          deliveredDate
            ? `Counted from delivery on ${formatLongDate(deliveredDate)}`
            : 'Your time to send it back starts when it arrives'
        }
      />
      {rights.map(right => (
        <RightCard
          key={right.kind}
          right={right}
          startDate={deliveredDate ?? placedAt}
        />
      ))}
      <View>
        <Text variant="caption" color="textMuted">
          {formatFootnote(rights)}
        </Text>
        <Button
          variant="link"
          label="What the law says"
          onPress={() => setIsSheetOpen(true)}
          style={styles.link}
        />
      </View>
      <RightsSheet
        rights={rights}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  link: {alignSelf: 'flex-start'},
});
