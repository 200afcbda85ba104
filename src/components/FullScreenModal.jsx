import {Modal} from 'react-native';

/** Covers everything, open sheets included. Its children are mounted only while it is open. */
export function FullScreenModal({isOpen, onClose, children}) {
  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
