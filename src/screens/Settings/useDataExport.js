import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useDevice} from '../../device/DeviceContext';
import {selectApiUrl} from '../../store/configSlice';
import {selectSessionToken, sessionExpired} from '../../store/sessionSlice';
import {getUkMoment} from '../../utils/dates';

const OK_STATUS = 200;
const UNAUTHORIZED_STATUS = 401;
const RATE_LIMITED_STATUS = 429;

/** The device downloads the export straight to a file, as uploads can make it very large. */
export function useDataExport({onSuccess}) {
  const dispatch = useDispatch();
  const {fileSharing} = useDevice();
  const apiUrl = useSelector(selectApiUrl);
  const token = useSelector(selectSessionToken);
  const [isExporting, setIsExporting] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  function handleStatus(status) {
    if (status === OK_STATUS) {
      onSuccess();
    } else if (status === UNAUTHORIZED_STATUS) {
      dispatch(sessionExpired());
    } else {
      setErrorCode(
        status === RATE_LIMITED_STATUS ? 'rate_limited' : 'export_failed',
      );
    }
  }

  async function exportData() {
    setErrorCode(null);
    setIsExporting(true);
    await fileSharing
      .shareDownload({
        url: `${apiUrl}/me/export`,
        headers: {Authorization: `Bearer ${token}`},
        fileName: `tuppence-data-${getUkMoment().format('D-MMM-YYYY')}.zip`,
        mimeType: 'application/zip',
      })
      .then(handleStatus, () => setErrorCode('export_failed'));
    setIsExporting(false);
  }

  return {
    exportData,
    isExporting,
    error: errorCode && {data: {code: errorCode}},
  };
}
