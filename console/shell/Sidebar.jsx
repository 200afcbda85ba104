import {
  mdiCheckCircleOutline,
  mdiDomain,
  mdiInboxOutline,
  mdiLogout,
  mdiStorefrontOutline,
  mdiTagOutline,
  mdiTimerSand,
} from '@mdi/js';
import {useDispatch} from 'react-redux';
import {NavLink} from 'react-router';

import {signOut} from '../../src/store/signOut';
import {useGetAccountQuery, useGetTaskCountsQuery} from '../api';
import {TASK_POLLING_OPTIONS} from '../api/polling';
import {Icon} from '../components/Icon';
import {Logo} from '../components/Logo';
import styles from './Sidebar.module.css';

const SECTIONS = [
  {name: 'queue', label: 'Queue', icon: mdiInboxOutline},
  {name: 'waiting', label: 'Waiting', icon: mdiTimerSand},
  {name: 'closed', label: 'Closed', icon: mdiCheckCircleOutline},
  {name: 'providers', label: 'Providers', icon: mdiDomain},
  {name: 'deals', label: 'Deals', icon: mdiTagOutline},
  {name: 'retailers', label: 'Retailers', icon: mdiStorefrontOutline},
];

export function Sidebar() {
  const dispatch = useDispatch();
  const {data: account} = useGetAccountQuery();
  const {data: taskCounts} = useGetTaskCountsQuery(
    undefined,
    TASK_POLLING_OPTIONS,
  );

  return (
    <header className={styles.sidebar}>
      <Logo />
      <nav aria-label="Sections">
        {SECTIONS.map(({name, label, icon}) => (
          <NavLink key={name} to={`/${name}`} className={styles.item}>
            <Icon path={icon} />
            {label}
            {taskCounts?.[name] > 0 && (
              <span className={styles.count}>
                {taskCounts[name].toLocaleString('en-GB')}
              </span>
            )}
          </NavLink>
        ))}
      </nav>
      <div className={styles.account}>
        <strong>{account?.name}</strong>
        <button
          type="button"
          className={styles.item}
          onClick={() => dispatch(signOut())}>
          <Icon path={mdiLogout} />
          Sign out
        </button>
      </div>
    </header>
  );
}
