import {AttachmentRow} from './AttachmentRow';
import {AttachmentTransferRow} from './AttachmentTransferRow';
import {Card} from './Card';

/** Removable `uploads`, then the transfers of `queue`, from useUploadQueue. */
export function AttachmentList({uploads, queue, onChange}) {
  function removeUpload(upload) {
    queue.discardUpload(upload);
    onChange(uploads.filter(other => other !== upload));
  }

  if (uploads.length + queue.transfers.length === 0) {
    return null;
  }
  return (
    <Card>
      {uploads.map(upload => (
        <AttachmentRow
          key={upload.id}
          upload={upload}
          onRemove={() => removeUpload(upload)}
        />
      ))}
      {queue.transfers.map(transfer => (
        <AttachmentTransferRow
          key={transfer.file.uri}
          transfer={transfer}
          onRetry={() => queue.retryFile(transfer.file)}
          onRemove={() => queue.removeFile(transfer.file)}
        />
      ))}
    </Card>
  );
}
