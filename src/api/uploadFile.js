/* global Response */
import {baseQuery} from './baseQuery';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const FILE_TOO_LARGE_ERROR = {status: 413, data: {code: 'file_too_large'}};

/** Like `fetch`, which cannot report an upload's progress. */
function sendWithProgress(request, {body, signal, onProgress}) {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    request.headers.forEach((value, name) => xhr.setRequestHeader(name, value));
    xhr.upload.onprogress = ({loaded, total}) => onProgress?.(loaded / total);
    xhr.onload = () =>
      resolve(new Response(xhr.responseText, {status: xhr.status}));
    xhr.onerror = () => reject(new Error(`upload to ${request.url} failed`));
    xhr.onabort = () => reject(new Error(`upload to ${request.url} aborted`));
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
}

/**
 * A thunk that posts a device adapter's `file` to `path`, with `fields` beside it. It has no
 * timeout; `signal` cancels it. It resolves to the response's body, or rejects with an API
 * error. `onProgress` receives a fraction.
 */
export function uploadFile({
  path,
  file,
  fields = {},
  signal = new AbortController().signal,
  onProgress,
}) {
  return async (dispatch, getState) => {
    if (file.sizeBytes > MAX_FILE_BYTES) {
      throw FILE_TOO_LARGE_ERROR;
    }
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', file.formPart);

    const {data, error} = await baseQuery(
      {url: path, method: 'POST', timeout: 0},
      {dispatch, getState, signal},
      {
        fetchFn: request =>
          sendWithProgress(request, {body, signal, onProgress}),
      },
    );
    if (error) {
      throw error;
    }
    return data;
  };
}
