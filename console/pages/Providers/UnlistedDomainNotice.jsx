import {useFormContext, useWatch} from 'react-hook-form';

import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {findUnlistedDomain} from './providerValues';

export function UnlistedDomainNotice() {
  const {setValue} = useFormContext();
  const values = useWatch();
  const domain = findUnlistedDomain(values);
  if (!domain) {
    return null;
  }

  function addDomain() {
    setValue('replyDomains', `${values.replyDomains}\n${domain}`.trim(), {
      shouldDirty: true,
    });
  }

  return (
    <Notice tone="warning">
      Every reply from this address will need an operator.
      <Button variant="text" onClick={addDomain}>
        Add {domain}
      </Button>
    </Notice>
  );
}
