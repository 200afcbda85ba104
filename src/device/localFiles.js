import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';

import {createUuid} from '../utils/createUuid';

const ROOT_DIRECTORY = `${CachesDirectoryPath}/user-files`;

/** Leaves no "#" or "?" in `path` unescaped, unlike `encodeURI`. */
export function convertPathToUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export async function deleteIfPresent(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/**
 * Moves a temporary file to where `deleteAll` finds it. Returns its
 * `{name, sizeBytes, uri, formPart}`, as `uploadFile` takes it.
 */
export async function storeLocalFile(sourcePath, name) {
  const directory = `${ROOT_DIRECTORY}/${createUuid()}`;
  const path = `${directory}/${name}`;
  await mkdir(directory);
  await moveFile(sourcePath, path);
  const {size} = await stat(path);
  const uri = convertPathToUri(path);
  return {
    name,
    sizeBytes: size,
    uri,
    // Android requires a type; the server judges the real one by content.
    formPart: {uri, name, type: 'application/octet-stream'},
  };
}

export const localFiles = {deleteAll: () => deleteIfPresent(ROOT_DIRECTORY)};
