import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AttachmentRow} from '../../components/AttachmentRow';
import {Banner} from '../../components/Banner';
import {Divider} from '../../components/Divider';
import {Headline} from '../../components/Headline';
import {SectorTile} from '../../components/SectorTile';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {formatRecentDate} from '../../utils/dates';

const NOTICES_BY_STATUS = {
  preview: 'This only goes once you approve.',
  held: 'Not sent yet. Our team is checking where it should go.',
  queued: 'We’re sending this now.',
  sending: 'We’re sending this now.',
  discarded: 'This was no longer needed, so we didn’t send it.',
};

export function EmailContent({email, provider}) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const notice = NOTICES_BY_STATUS[email.status];
  const isUnverified = email.isVerified === false;
  const direction = email.status === 'received' ? 'From' : 'To';
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, {paddingBottom}]}>
      {notice && <Banner icon="clock-outline" message={notice} />}
      {isUnverified && (
        <Banner
          tone="warning"
          icon="shield-alert-outline"
          title={`This may not be from ${provider.name}`}
          message="We couldn’t confirm the sender. Don’t follow its links or ring its numbers."
        />
      )}
      <Headline variant="heading" title={email.subject || 'No subject'} />
      <View accessible style={styles.envelope}>
        <SectorTile sector={provider.sector} />
        <View style={styles.address}>
          <Text variant="label">
            {isUnverified
              ? 'Unconfirmed sender'
              : `${direction} ${provider.name}`}
          </Text>
          {Boolean(email.address) && (
            <Text variant="caption" color="textMuted">
              {email.address}
            </Text>
          )}
        </View>
        {email.at && (
          <Text variant="caption" color="textMuted">
            {formatRecentDate(email.at)}
          </Text>
        )}
      </View>
      <Divider />
      <Text selectable variant="bodyLarge">
        {email.body}
      </Text>
      {email.attachments?.map(upload => (
        <AttachmentRow key={upload.id} upload={upload} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm},
  envelope: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  address: {flex: 1},
});
