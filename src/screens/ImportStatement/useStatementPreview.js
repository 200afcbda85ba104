import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {uploadFile} from '../../api/uploadFile';

/**
 * `source` is the `{file, fields}` that gave `preview` or `error`. The server keeps no file, so
 * the import sends it again.
 */
export function useStatementPreview() {
  const dispatch = useDispatch();
  const [result, setResult] = useState({});
  const [isReading, setIsReading] = useState(false);

  async function readFile(file, fields = {}) {
    const source = {file, fields};
    setIsReading(true);
    try {
      const preview = await dispatch(
        uploadFile({path: '/statements/preview', ...source}),
      );
      setResult({source, preview});
    } catch (error) {
      // A failed swap keeps the preview, and with it the typed account name.
      setResult(
        file === result.source?.file ? {...result, error} : {source, error},
      );
    }
    setIsReading(false);
  }

  function chooseSpendingSign(isSpendingPositive) {
    return readFile(result.source.file, {
      isSpendingPositive: String(isSpendingPositive),
    });
  }

  return {
    ...result,
    isReading,
    readFile,
    chooseSpendingSign,
    clearFile: () => setResult({}),
  };
}
