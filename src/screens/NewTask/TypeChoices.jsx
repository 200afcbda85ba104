import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Headline} from '../../components/Headline';
import {TaskFeeNote} from '../../components/TaskFeeNote';
import {colors, radii, spacing} from '../../theme';
import {TASK_TYPES} from '../../utils/tasks';
import {ChoiceCard} from './ChoiceCard';

export function TypeChoices() {
  const navigation = useNavigation();
  return (
    <>
      <Headline
        title="What can we sort out?"
        subtitle="Nothing is sent until you approve it."
      />
      {Object.entries(TASK_TYPES).map(([type, {icon, title, summary}]) => (
        <ChoiceCard
          key={type}
          icon={icon}
          title={title}
          summary={summary}
          onPress={() => navigation.push('NewTask', {type})}>
          <View style={styles.fee}>
            <TaskFeeNote type={type} />
          </View>
        </ChoiceCard>
      ))}
      <Button
        variant="link"
        label="How fees work"
        onPress={() => navigation.navigate('HowFeesWork')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fee: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
