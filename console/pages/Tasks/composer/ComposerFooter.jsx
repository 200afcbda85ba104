import {mdiEyeOutline, mdiLockOutline} from '@mdi/js';

import {FormActions, SubmitButton} from '../../../components/Form';
import {Icon} from '../../../components/Icon';
import styles from './Composer.module.css';

export function ComposerFooter({submitLabel, isInternal, hasTaskEnded}) {
  const audience = isInternal
    ? 'Only operators see this'
    : 'The customer sees this';
  return (
    <FormActions>
      <small className={styles.audience}>
        <Icon
          path={isInternal || hasTaskEnded ? mdiLockOutline : mdiEyeOutline}
          size={16}
        />
        {hasTaskEnded ? 'This task has ended' : audience}
      </small>
      <SubmitButton disabled={hasTaskEnded}>{submitLabel}</SubmitButton>
    </FormActions>
  );
}
