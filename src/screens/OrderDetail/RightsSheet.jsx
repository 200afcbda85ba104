import {StyleSheet, View} from 'react-native';

import {BottomSheet} from '../../components/BottomSheet';
import {Divider} from '../../components/Divider';
import {Text} from '../../components/Text';
import {spacing} from '../../theme';
import {WORDING_BY_RIGHT_KIND} from './rightsWording';

export function RightsSheet({rights, isOpen, onClose}) {
  return (
    <BottomSheet title="What the law says" isOpen={isOpen} onClose={onClose}>
      {rights.map(({kind, legalBasis}) => (
        <View key={kind} accessible style={styles.right}>
          <Text variant="label">{WORDING_BY_RIGHT_KIND[kind].title}</Text>
          <Text>{WORDING_BY_RIGHT_KIND[kind].explanation}</Text>
          <Text variant="caption" color="textMuted">
            {legalBasis}
          </Text>
          <Divider style={styles.divider} />
        </View>
      ))}
      <Text variant="caption" color="textMuted">
        This is a summary of UK law, not legal advice.
      </Text>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  right: {gap: spacing.xs},
  divider: {marginTop: spacing.sm},
});
