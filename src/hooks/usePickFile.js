import {useState} from 'react';

import {billErrorMessages} from '../api/errorMessages/bills';
import {useDevice} from '../device/DeviceContext';

/** `pickFile` opens the file picker for `formats` and passes the chosen file to `onPick`. */
export function usePickFile(formats, onPick) {
  const {filePicker} = useDevice();
  const [errorMessage, setErrorMessage] = useState(null);

  function pickFile() {
    setErrorMessage(null);
    filePicker.pickFile(formats).then(
      file => file && onPick(file),
      () => setErrorMessage(billErrorMessages.file_inaccessible),
    );
  }

  return {pickFile, errorMessage};
}
