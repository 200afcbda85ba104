import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RegionGate} from '../../components/RegionGate';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {spacing} from '../../theme';
import {TASK_TYPES} from '../../utils/tasks';
import {SourceChoices} from './SourceChoices';
import {TypeChoices} from './TypeChoices';

/** Asks for the type of task or, given `route.params.type`, where its details come from. */
export function NewTaskScreen({route}) {
  const type = route.params?.type;
  const typeTitle = TASK_TYPES[type]?.title;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Screen
      header={<ScreenHeader title={typeTitle ?? 'New task'} />}
      offlineMessage="You’re offline. Reconnect to start a task.">
      <RegionGate>
        <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
          {typeTitle ? <SourceChoices type={type} /> : <TypeChoices />}
        </ScrollView>
      </RegionGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm},
});
