import {StyleSheet, View} from 'react-native';

import {Headline} from '../../components/Headline';
import {OptionCard} from '../../components/OptionCard';
import {spacing} from '../../theme';
import {TASK_TYPES} from '../../utils/tasks';

const QUESTION = 'What shall we do?';

export function TaskTypePicker({selectedType, onChange}) {
  return (
    <View role="radiogroup" aria-label={QUESTION} style={styles.group}>
      <Headline variant="heading" title={QUESTION} />
      {Object.entries(TASK_TYPES).map(([type, {icon, title}]) => (
        <OptionCard
          key={type}
          icon={icon}
          title={title}
          isSelected={type === selectedType}
          onPress={() => onChange(type)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.sm},
});
