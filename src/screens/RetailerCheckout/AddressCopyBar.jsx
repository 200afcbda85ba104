import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipGroup} from '../../components/ChipGroup';
import {Text} from '../../components/Text';
import {useDevice} from '../../device/DeviceContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme';

const FIELD_NAMES = ['recipientName', 'line1', 'line2', 'city', 'postcode'];

export function AddressCopyBar({address}) {
  const {clipboard, haptics} = useDevice();
  const [copiedFieldName, setCopiedFieldName] = useState(null);
  const confirmation =
    copiedFieldName && `Copied “${address[copiedFieldName]}”`;
  useAnnouncement(confirmation);

  function copyField(fieldName) {
    clipboard.copyText(address[fieldName]);
    haptics.playLightImpact();
    setCopiedFieldName(fieldName);
  }

  return (
    <View>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {confirmation ?? 'Tap a line of the address to copy it'}
      </Text>
      <View style={styles.chips}>
        <ChipGroup isScrollable>
          {FIELD_NAMES.filter(name => address[name]).map(name => (
            <Chip
              key={name}
              label={address[name]}
              aria-label={`Copy ${address[name]}`}
              icon={name === copiedFieldName ? 'check' : 'content-copy'}
              isSelected={name === copiedFieldName}
              onPress={() => copyField(name)}
            />
          ))}
        </ChipGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {marginHorizontal: -spacing.gutter, marginTop: spacing.xs},
});
