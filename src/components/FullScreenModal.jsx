import {Modal} from 'react-native';

/** Covers everything, open sheets included. Its children are mounted only while it is open. */
export function FullScreenModal({label, isOpen, onClose, children}) {
  return (
    <Modal
      aria-label={label}
      visible={isOpen}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
