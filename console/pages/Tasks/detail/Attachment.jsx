import {mdiDownload, mdiFileOutline} from '@mdi/js';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectApiUrl} from '../../../../src/store/configSlice';
import {useListUploadPagesQuery} from '../../../api';
import {downloadUpload} from '../../../api/downloadUpload';
import {ActionButton} from '../../../components/ActionButton';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {FormActions} from '../../../components/Form';
import {Icon} from '../../../components/Icon';
import {QueryBoundary} from '../../../components/QueryBoundary';
import styles from './Attachment.module.css';

function PageImage({page, alt}) {
  return <img src={useSelector(selectApiUrl) + page.url} alt={alt} />;
}

function AttachmentDialog({upload, onClose}) {
  const dispatch = useDispatch();
  // Subscribing again renews the pages' signed links.
  const query = useListUploadPagesQuery({uploadId: upload.id});
  return (
    <Dialog isWide title={upload.fileName} onClose={onClose}>
      <div
        role="group"
        aria-label="Pages"
        tabIndex={0}
        className={styles.pages}>
        <QueryBoundary query={query}>
          {pages =>
            pages.map((page, index) => (
              <PageImage
                key={index}
                page={page}
                alt={`Page ${index + 1} of ${upload.fileName}`}
              />
            ))
          }
        </QueryBoundary>
      </div>
      <FormActions>
        <ActionButton
          icon={mdiDownload}
          onAction={() => dispatch(downloadUpload(upload))}>
          Download
        </ActionButton>
        <Button variant="primary" onClick={onClose}>
          Close
        </Button>
      </FormActions>
    </Dialog>
  );
}

export function Attachment({upload}) {
  const [isOpen, setIsOpen] = useState(false);
  const {data: pages} = useListUploadPagesQuery({uploadId: upload.id});
  return (
    <li>
      <button
        type="button"
        aria-label={`Open ${upload.fileName}`}
        title={upload.fileName}
        className={styles.thumbnail}
        onClick={() => setIsOpen(true)}>
        {pages ? (
          <PageImage page={pages[0]} alt="" />
        ) : (
          <Icon path={mdiFileOutline} size={28} />
        )}
      </button>
      {isOpen && (
        <AttachmentDialog upload={upload} onClose={() => setIsOpen(false)} />
      )}
    </li>
  );
}
