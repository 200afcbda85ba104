import {formatCount} from './text';

export const UPLOAD_FORMATS = ['pdf', 'jpeg', 'png'];
export const MAX_UPLOAD_COUNT = 10;

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "184 KB", "2.4 MB" */
export function formatFileSize(sizeBytes) {
  return sizeBytes < 1000 * KILOBYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}

export function isPdf(upload) {
  return upload.contentType === 'application/pdf';
}

/** "2 pages · 184 KB", "Photo · 2.4 MB" */
export function describeUpload(upload) {
  const kind = isPdf(upload) ? formatCount(upload.pageCount, 'page') : 'Photo';
  return `${kind} · ${formatFileSize(upload.sizeBytes)}`;
}
