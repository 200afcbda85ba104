/** Saves the file as a browser download. */
async function shareDownload({url, headers, fileName}) {
  const response = await fetch(url, {headers});
  if (response.ok) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  }
  return response.status;
}

export const browserFileSharing = {shareDownload};
