import {mdiFileUploadOutline, mdiPlus} from '@mdi/js';
import {useState} from 'react';

import {useDebouncedValue} from '../../../src/hooks/useDebouncedValue';
import {Button} from '../../components/Button';
import {Page} from '../../components/Page';
import {SearchField} from '../../components/SearchField';
import {Select} from '../../components/Select';
import {DealDialog} from './DealDialog';
import styles from './Deals.module.css';
import {DealTable} from './DealTable';
import {LABELS_BY_SECTOR} from './dealValues';
import {DeleteDealDialog} from './DeleteDealDialog';
import {ImportDialog} from './ImportDialog';

export function DealsPage() {
  const [search, setSearch] = useState('');
  const [sector, setSector] = useState('');
  const [dealToEdit, setDealToEdit] = useState(null);
  const [dealToDelete, setDealToDelete] = useState(null);
  const [isImporting, setIsImporting] = useState(false);
  const debouncedSearch = useDebouncedValue(search.trim());

  return (
    <Page
      title="Deals"
      description="The plans that customers compare, and that our letters quote."
      actions={
        <>
          <Button
            icon={mdiFileUploadOutline}
            onClick={() => setIsImporting(true)}>
            Import CSV
          </Button>
          <Button
            variant="action"
            icon={mdiPlus}
            onClick={() => setDealToEdit({})}>
            Add a deal
          </Button>
        </>
      }>
      <div className={styles.filters}>
        <SearchField
          label="Search deals"
          placeholder="Provider or plan"
          value={search}
          onChange={setSearch}
        />
        <Select
          aria-label="Filter by sector"
          labelsByValue={{'': 'All sectors', ...LABELS_BY_SECTOR}}
          value={sector}
          onChange={event => setSector(event.target.value)}
        />
      </div>
      <DealTable
        search={debouncedSearch}
        sector={sector}
        onEdit={setDealToEdit}
        onDelete={setDealToDelete}
      />
      {dealToEdit && (
        <DealDialog deal={dealToEdit} onClose={() => setDealToEdit(null)} />
      )}
      {dealToDelete && (
        <DeleteDealDialog
          deal={dealToDelete}
          onClose={() => setDealToDelete(null)}
        />
      )}
      {isImporting && <ImportDialog onClose={() => setIsImporting(false)} />}
    </Page>
  );
}
