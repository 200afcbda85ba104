import {useState} from 'react';
import {Share, StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Divider} from '../../components/Divider';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../device/DeviceContext';
import {spacing} from '../../theme';
import {PanelInset} from './StatusPanel';

const PREVIEW_LINE_COUNT = 3;

/** RFC 6068: line breaks are CRLF, and the address keeps its "@". */
function buildMailtoUrl(address, {subject, body}) {
  const recipient = encodeURIComponent(address ?? '').replace('%40', '@');
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}

/** The letter that the user sends, for a provider that only speaks to the account holder. */
export function OwnLetter({letter, recipientAddress}) {
  const {clipboard, links} = useDevice();
  const showToast = useToast();
  const [isExpanded, setIsExpanded] = useState(false);
  const {subject, body} = letter;

  function suggestCopying() {
    showToast({message: 'That didn’t open. Copy the email instead.'});
  }

  function openEmailApp() {
    links
      .openUrl(buildMailtoUrl(recipientAddress, letter))
      .catch(suggestCopying);
  }

  function copyLetter() {
    clipboard.copyText(body);
    showToast({message: 'Email copied'});
  }

  function shareLetter() {
    Share.share({title: subject, message: body}, {subject}).catch(
      suggestCopying,
    );
  }

  return (
    <PanelInset>
      {recipientAddress && (
        <Text selectable variant="caption" color="textMuted">
          To {recipientAddress}
        </Text>
      )}
      <Text selectable variant="label">
        {subject}
      </Text>
      {isExpanded ? (
        <Text selectable>{body}</Text>
      ) : (
        <Text numberOfLines={PREVIEW_LINE_COUNT}>
          {body.replace(/\s+/g, ' ')}
        </Text>
      )}
      <Button
        variant="link"
        label={isExpanded ? 'Show less' : 'Read it all'}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      <Divider />
      <View style={styles.actions}>
        <Button
          variant="link"
          icon="email-outline"
          label="Email"
          onPress={openEmailApp}
        />
        <Button
          variant="link"
          icon="content-copy"
          label="Copy"
          onPress={copyLetter}
        />
        <Button
          variant="link"
          icon="share-variant-outline"
          label="Share"
          onPress={shareLetter}
        />
      </View>
    </PanelInset>
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start', marginVertical: -spacing.sm},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginBottom: -spacing.sm,
  },
});
