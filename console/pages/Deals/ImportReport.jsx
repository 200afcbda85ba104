import {formatCount} from '../../../src/utils/text';
import {Notice} from '../../components/Notice';

export function ImportReport({report}) {
  const {failureReason, rejectedCount, firstRejections} = report;
  if (failureReason) {
    return <Notice tone="error">Nothing was imported: {failureReason}.</Notice>;
  }

  const unlistedCount = rejectedCount - firstRejections.length;
  return (
    <>
      <Notice>
        <span role="status">
          {report.createdCount} added, {report.updatedCount} updated,{' '}
          {report.unchangedCount} unchanged.
        </span>
      </Notice>
      {rejectedCount > 0 && (
        <Notice tone="error">
          <strong>
            {formatCount(rejectedCount, 'row')} left out. Correct the file and
            import it again.
          </strong>
          <ul>
            {firstRejections.map(({lineNumber, reason}) => (
              <li key={lineNumber}>
                Line {lineNumber}: {reason}
              </li>
            ))}
            {unlistedCount > 0 && <li>and {unlistedCount} more</li>}
          </ul>
        </Notice>
      )}
    </>
  );
}
