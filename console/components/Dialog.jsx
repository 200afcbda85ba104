import {useLayoutEffect, useRef} from 'react';

import styles from './Dialog.module.css';

/** A modal that is open while it is mounted. */
export function Dialog({title, description, isWide, onClose, children}) {
  const dialogRef = useRef(null);

  // Closing before removal returns the focus to the control that opened the dialog.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    return () => dialog.close();
  }, []);

  function handleCancel(event) {
    // A file input's own cancel event bubbles.
    if (event.target === event.currentTarget) {
      onClose();
    }
  }

  return (
    <dialog
      ref={dialogRef}
      aria-label={title}
      className={styles.dialog}
      data-is-wide={isWide}
      onCancel={handleCancel}>
      <h2>{title}</h2>
      {description && <p>{description}</p>}
      {children}
    </dialog>
  );
}
