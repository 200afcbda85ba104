import {useIsFocused} from '@react-navigation/native';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {TabHeader} from '../../components/TabHeader';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {colors, spacing} from '../../theme';

function NewTaskButton({onPress}) {
  const props = {icon: 'plus', label: 'New task', onPress};
  return useHasLargeText() ? (
    <IconButton fill="background" {...props} />
  ) : (
    <Button isCompact variant="secondary" style={styles.button} {...props} />
  );
}

export function TitleBar({onNewTask}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <TabHeader
        title="Savings"
        color="textInverse"
        action={<NewTaskButton onPress={onNewTask} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingBottom: spacing.xs, backgroundColor: colors.primaryDark},
  button: {borderWidth: 0},
});
