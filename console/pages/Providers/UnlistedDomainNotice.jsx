import {useController, useWatch} from 'react-hook-form';

import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {findUnlistedDomain} from './providerValues';

export function UnlistedDomainNotice() {
  // Unlike `setValue`, a controller's change is saved in the draft.
  const {field} = useController({name: 'replyDomains'});
  const values = useWatch();
  const domain = findUnlistedDomain(values);
  if (!domain) {
    return null;
  }

  function addDomain() {
    field.onChange(`${field.value}\n${domain}`.trim());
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
