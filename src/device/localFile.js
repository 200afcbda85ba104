import {stat} from '@dr.pogodin/react-native-fs';

/** Returns the `{name, sizeBytes, uri, formPart}` of a file:// URI, as `uploadFile` takes it. */
export async function describeLocalFile(uri, name) {
  const {size} = await stat(decodeURIComponent(uri));
  return {
    name,
    sizeBytes: size,
    uri,
    // Android requires a type; the server judges the real one by content.
    formPart: {uri, name, type: 'application/octet-stream'},
  };
}
