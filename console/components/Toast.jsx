import {createContext, use, useEffect, useState} from 'react';

import styles from './Toast.module.css';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

export function ToastProvider({children}) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <div role="status">
        {toast && <p className={styles.toast}>{toast.message}</p>}
      </div>
    </ToastContext>
  );
}

/** Returns `showToast(message)`. */
export function useToast() {
  const setToast = use(ToastContext);
  return message => setToast({message});
}
