import {baseQuery} from '../../src/api/baseQuery';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Saves an upload's original file. A plain link could not send the bearer token. */
export function downloadUpload({id, fileName}) {
  return async (dispatch, getState) => {
    const request = {
      url: `/uploads/${id}/content`,
      timeout: DOWNLOAD_TIMEOUT_MS,
      responseHandler: response =>
        response.ok ? response.blob() : response.json(),
    };
    const {signal} = new AbortController();
    const {data, error} = await baseQuery(request, {
      dispatch,
      getState,
      signal,
    });
    if (error) {
      throw error;
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(data);
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  };
}
