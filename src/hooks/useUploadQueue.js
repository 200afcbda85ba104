import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useDeleteUploadMutation} from '../api';
import {uploadFile} from '../api/uploadFile';

/** The file itself was refused, so a retry cannot succeed. */
const REFUSAL_STATUSES = [413, 422];

/**
 * Uploads files one at a time, which keeps pages in order. An entry of `transfers` is
 * `{file, fraction, error, isRefused}`; it leaves the list when `onUploaded` gets its upload.
 */
export function useUploadQueue(onUploaded) {
  const dispatch = useDispatch();
  const [deleteUpload] = useDeleteUploadMutation();
  const uploadedIdsRef = useRef(new Set());
  const [transfers, setTransfers] = useState([]);
  const activeFile = transfers.find(transfer => !transfer.error)?.file;

  function addFiles(files) {
    const added = files.map(file => ({file, fraction: 0}));
    setTransfers(current => [
      ...current.filter(transfer => !transfer.isRefused),
      ...added,
    ]);
  }

  function updateTransfer(file, changes) {
    setTransfers(current =>
      current.map(transfer =>
        transfer.file === file ? {...transfer, ...changes} : transfer,
      ),
    );
  }

  function removeFile(file) {
    setTransfers(current => current.filter(transfer => transfer.file !== file));
  }

  function retryFile(file) {
    updateTransfer(file, {fraction: 0, error: null});
  }

  /** Deletes an upload that this queue made. Any other may still be shown on an earlier screen. */
  function discardUpload(upload) {
    if (uploadedIdsRef.current.has(upload.id)) {
      deleteUpload({uploadId: upload.id});
    }
  }

  const completeTransfer = useEffectEvent((file, upload) => {
    uploadedIdsRef.current.add(upload.id);
    removeFile(file);
    onUploaded(upload);
  });

  useEffect(() => {
    if (!activeFile) {
      return undefined;
    }
    const controller = new AbortController();
    const request = uploadFile({
      path: '/uploads',
      file: activeFile,
      signal: controller.signal,
      onProgress: fraction => updateTransfer(activeFile, {fraction}),
    });
    dispatch(request).then(
      upload => completeTransfer(activeFile, upload),
      error => {
        if (!controller.signal.aborted) {
          const isRefused = REFUSAL_STATUSES.includes(error.status);
          updateTransfer(activeFile, {error, isRefused});
        }
      },
    );
    return () => controller.abort();
  }, [activeFile, dispatch]);

  return {transfers, addFiles, discardUpload, removeFile, retryFile};
}
