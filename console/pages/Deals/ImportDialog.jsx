import {mdiFileUploadOutline} from '@mdi/js';
import {useRef} from 'react';

import {getErrorMessage, useImportDealsMutation} from '../../api';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {FormActions} from '../../components/Form';
import {Notice} from '../../components/Notice';
import {ImportReport} from './ImportReport';

const TEMPLATE_URL = `data:text/csv;charset=utf-8,${encodeURIComponent(
  '\ufeffProvider,Plan,Sector,Monthly price,Term,Set-up cost,Yearly rise,Speed,Data,Expires,Link\r\n',
)}`;

export function ImportDialog({onClose}) {
  const inputRef = useRef(null);
  const [importDeals, {data: report, error, isLoading}] =
    useImportDealsMutation();

  function importFile({target}) {
    const body = new FormData();
    body.append('file', target.files[0]);
    importDeals({bodyImportDeals: body});
    // Otherwise choosing the corrected file again would fire no change event.
    target.value = '';
  }

  return (
    <Dialog
      title="Import deals"
      description="Choose a CSV file with one deal on each row, prices in pounds and dates with the day first. A plan that’s already listed is updated."
      onClose={onClose}>
      <p>
        <a href={TEMPLATE_URL} download="deals.csv">
          Download a template
        </a>
      </p>
      {report && <ImportReport report={report} />}
      {error && <Notice tone="error">{getErrorMessage(error)}</Notice>}
      <input
        ref={inputRef}
        hidden
        type="file"
        accept=".csv,.tsv,.txt"
        aria-label="Deals file"
        onChange={importFile}
      />
      <FormActions>
        <Button onClick={onClose}>Close</Button>
        <Button
          variant="action"
          icon={mdiFileUploadOutline}
          isBusy={isLoading}
          onClick={() => inputRef.current.click()}>
          Choose a file
        </Button>
      </FormActions>
    </Dialog>
  );
}
