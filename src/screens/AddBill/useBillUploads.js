import {useState} from 'react';

import {getErrorMessage} from '../../api';
import {useSubmitBill} from '../../hooks/useSubmitBill';
import {useUploadQueue} from '../../hooks/useUploadQueue';

/** Uploads a bill's pages, and submits them as soon as the last one arrives. */
export function useBillUploads(type) {
  const submitBill = useSubmitBill(type);
  const [uploads, setUploads] = useState([]);
  const [submission, setSubmission] = useState({});
  const queue = useUploadQueue(upload => {
    setUploads([...uploads, upload]);
    if (queue.transfers.length === 1) {
      submitUploads([...uploads, upload]);
    }
  });

  async function submitUploads(pages) {
    setSubmission({isSubmitting: true});
    try {
      await submitBill({uploadIds: pages.map(page => page.id)});
      setUploads([]);
      setSubmission({});
    } catch (error) {
      setSubmission({errorMessage: getErrorMessage(error)});
    }
  }

  return {uploads, setUploads, queue, submitUploads, ...submission};
}
