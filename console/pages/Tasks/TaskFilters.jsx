import {SearchField} from '../../components/SearchField';
import {Select} from '../../components/Select';
import {QUEUE_REASONS, STATUS_BADGES, TYPE_LABELS} from './labels';
import styles from './TaskFilters.module.css';

function selectLabels(badges, values = Object.keys(badges)) {
  return Object.fromEntries(values.map(value => [value, badges[value].label]));
}

function createStatusFilter(statuses) {
  return {
    name: 'status',
    label: 'Status',
    labelsByValue: {'': 'Any status', ...selectLabels(STATUS_BADGES, statuses)},
  };
}

const COMMON_FILTERS = [
  {
    name: 'assignee',
    label: 'Assignee',
    labelsByValue: {'': 'Anyone', me: 'Mine', nobody: 'Unassigned'},
  },
  {
    name: 'type',
    label: 'Type',
    labelsByValue: {'': 'Any type', ...TYPE_LABELS},
  },
];
const FILTER_BY_LIST = {
  queue: {
    name: 'reason',
    label: 'Reason',
    labelsByValue: {'': 'Any reason', ...selectLabels(QUEUE_REASONS)},
  },
  waiting: createStatusFilter(['in_progress', 'needs_decision']),
  closed: createStatusFilter(['succeeded', 'failed', 'cancelled']),
};

export function TaskFilters({list, filters, onChange}) {
  return (
    <>
      <SearchField
        label="Search tasks"
        placeholder="Reference, provider or customer"
        value={filters.search}
        onChange={search => onChange({...filters, search})}
      />
      <div role="group" aria-label="Filters" className={styles.filters}>
        {[...COMMON_FILTERS, FILTER_BY_LIST[list]].map(
          ({name, label, labelsByValue}) => (
            <Select
              key={name}
              aria-label={label}
              labelsByValue={labelsByValue}
              value={filters[name] ?? ''}
              data-is-active={Boolean(filters[name])}
              onChange={event =>
                onChange({...filters, [name]: event.target.value || undefined})
              }
            />
          ),
        )}
      </div>
    </>
  );
}
