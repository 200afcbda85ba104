import {mdiAlertCircleOutline, mdiInformationOutline} from '@mdi/js';

import {getToneStyle} from '../theme/getToneStyle';
import {Icon} from './Icon';
import styles from './Notice.module.css';

export function Notice({tone = 'primary', children}) {
  const isError = tone === 'error';
  return (
    <div
      role={isError ? 'alert' : 'note'}
      className={styles.notice}
      style={getToneStyle(tone)}>
      <Icon
        path={isError ? mdiAlertCircleOutline : mdiInformationOutline}
        size={20}
      />
      <div>{children}</div>
    </div>
  );
}
