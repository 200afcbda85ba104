import {describeFile} from '../createFakeFilePicker';
import sampleBillUrl from '../samples/january-bill.pdf';

const EXTENSIONS_BY_FORMAT = {
  csv: '.csv,.txt',
  jpeg: '.jpg,.jpeg',
  pdf: '.pdf',
  png: '.png',
};

function describeBrowserFile(file) {
  return describeFile(file, URL.createObjectURL(file));
}

export async function fetchFile(url, name) {
  const response = await fetch(url);
  return describeBrowserFile(new File([await response.blob()], name));
}

function pickFile(formats) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = formats.map(format => EXTENSIONS_BY_FORMAT[format]).join();
    input.onchange = () => resolve(describeBrowserFile(input.files[0]));
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserFilePicker = {
  // A page cannot read a file:// URL, so every shared file is the sample bill.
  importFile: url => fetchFile(sampleBillUrl, url.split('/').pop()),
  pickFile,
};
