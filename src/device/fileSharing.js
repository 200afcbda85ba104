import {CachesDirectoryPath, downloadFile} from '@dr.pogodin/react-native-fs';
import {errorCodes, saveDocuments} from '@react-native-documents/picker';
import {Platform, Share} from 'react-native';

import {convertPathToUri, deleteIfPresent} from './localFiles';

const OK_STATUS = 200;
// The server builds the whole file before it sends the first byte.
const READ_TIMEOUT_MS = 60_000;

async function saveDocument(uri, fileName, mimeType) {
  try {
    const [{error}] = await saveDocuments({
      sourceUris: [uri],
      fileName,
      mimeType,
    });
    if (error) {
      throw new Error(`saveDocuments failed: ${error}`);
    }
  } catch (error) {
    if (error.code !== errorCodes.OPERATION_CANCELED) {
      throw error;
    }
  }
}

/** Android's `Share` takes text only, so it gets the system's Save dialog. */
function shareFile(uri, fileName, mimeType) {
  return Platform.OS === 'ios'
    ? Share.share({url: uri})
    : saveDocument(uri, fileName, mimeType);
}

/** Resolves to the HTTP status. Only a successful download is shared, and no copy is kept. */
async function shareDownload({url, headers, fileName, mimeType}) {
  const path = `${CachesDirectoryPath}/${fileName}`;
  try {
    const {statusCode} = await downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      readTimeout: READ_TIMEOUT_MS,
    }).promise;
    if (statusCode === OK_STATUS) {
      await shareFile(convertPathToUri(path), fileName, mimeType);
    }
    return statusCode;
  } finally {
    await deleteIfPresent(path);
  }
}

export const fileSharing = {shareDownload};
