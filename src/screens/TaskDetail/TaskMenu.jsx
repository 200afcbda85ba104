import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';

import {BottomSheet} from '../../components/BottomSheet';
import {DeleteTaskSheet} from '../../components/DeleteTaskSheet';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useToast} from '../../components/Toast';
import {useDevice} from '../../device/DeviceContext';
import {openTaskEditor} from '../../navigation/openTask';
import {TASK_TYPES} from '../../utils/tasks';
import {CancelTaskSheet} from './CancelTaskSheet';

/** Returns the props of each ListRow that applies to `task`. */
function useMenuItems(task, openSheet) {
  const navigation = useNavigation();
  const {clipboard} = useDevice();
  const showToast = useToast();
  const {orderId, reference, canEdit, canCancel} = task;

  function copyReference() {
    clipboard.copyText(reference);
    showToast({message: 'Reference copied'});
  }

  return [
    canEdit
      ? {
          icon: 'pencil-outline',
          title: 'Edit details',
          onPress: () => openTaskEditor(navigation, task),
        }
      : {
          icon: 'content-copy',
          title: 'Copy our reference',
          subtitle: reference,
          onPress: copyReference,
        },
    orderId && {
      icon: 'archive-outline',
      title: 'View the order',
      onPress: () => navigation.navigate('OrderDetail', {orderId}, {pop: true}),
    },
    {
      icon: 'help-circle-outline',
      title: 'How fees work',
      onPress: () => navigation.navigate('HowFeesWork'),
    },
    canEdit && {
      icon: 'trash-can-outline',
      tone: 'error',
      title: 'Delete this task',
      onPress: () => openSheet('delete'),
    },
    canCancel &&
      !canEdit && {
        icon: 'close',
        tone: 'error',
        title: 'Cancel this task',
        onPress: () => openSheet('cancel'),
      },
  ].filter(Boolean);
}

export function TaskMenu({task}) {
  const navigation = useNavigation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const items = useMenuItems(task, setOpenSheetName);
  const closeSheet = () => setOpenSheetName(null);

  function selectItem(item) {
    closeSheet();
    item.onPress();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="More options"
        onPress={() => setOpenSheetName('menu')}
      />
      <BottomSheet
        title={TASK_TYPES[task.type].title}
        isOpen={openSheetName === 'menu'}
        onClose={closeSheet}>
        <View>
          {items.map(item => (
            <ListRow
              key={item.title}
              {...item}
              trailing={false}
              onPress={() => selectItem(item)}
            />
          ))}
        </View>
      </BottomSheet>
      <CancelTaskSheet
        task={task}
        isOpen={openSheetName === 'cancel'}
        onClose={closeSheet}
      />
      <DeleteTaskSheet
        taskId={task.id}
        isOpen={openSheetName === 'delete'}
        onClose={closeSheet}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
