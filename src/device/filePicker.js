import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {storeLocalFile} from './localFiles';

const PICKER_TYPES_BY_FORMAT = {
  // Android's file providers disagree on the type of a CSV file.
  csv: [types.csv, types.plainText, types.xls].flat(),
  jpeg: Platform.select({ios: 'public.jpeg', android: 'image/jpeg'}),
  pdf: types.pdf,
  png: Platform.select({ios: 'public.png', android: 'image/png'}),
};

/** Access to a picked or shared file is temporary, so it is copied to the app's cache. */
async function importFile(url, name) {
  // LinkIntents.kt puts the name of a file shared on Android in the fragment.
  const [uri, encodedName = uri] = url.split('#');
  const fileName = (name ?? decodeURIComponent(encodedName)).split('/').pop();
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return storeLocalFile(decodeURIComponent(copy.localUri), fileName);
}

/** `formats` are keys of PICKER_TYPES_BY_FORMAT. Resolves to null if the user cancels. */
async function pickFile(formats) {
  try {
    const [{uri, name}] = await pick({
      type: formats.flatMap(format => PICKER_TYPES_BY_FORMAT[format]),
    });
    return await importFile(uri, name);
  } catch (error) {
    // IN_PROGRESS is a second tap while the picker is opening.
    const {OPERATION_CANCELED, IN_PROGRESS} = errorCodes;
    if ([OPERATION_CANCELED, IN_PROGRESS].includes(error.code)) {
      return null;
    }
    throw error;
  }
}

export const filePicker = {importFile, pickFile};
