import {mdiWifiOff} from '@mdi/js';
import {Outlet} from 'react-router';

import {useIsOffline} from '../../src/hooks/useIsOffline';
import {Icon} from '../components/Icon';
import styles from './Shell.module.css';
import {Sidebar} from './Sidebar';

export function Shell() {
  const isOffline = useIsOffline();
  return (
    <div className={styles.shell}>
      <a href="#main" className={styles.skipLink}>
        Skip to content
      </a>
      <Sidebar />
      <main id="main">
        {isOffline && (
          <p role="alert" className={styles.offlineNotice}>
            <Icon path={mdiWifiOff} />
            You’re offline. What you’ve typed is kept; reconnect to send it.
          </p>
        )}
        <Outlet />
      </main>
    </div>
  );
}
