let fileCount = 0;

/** Describes a File as src/device/localFiles.js describes a file on a phone. */
export function describeFile(file, uri) {
  return {name: file.name, sizeBytes: file.size, uri, formPart: file};
}

export function createFakeFile(name, content = 'content') {
  fileCount += 1;
  return describeFile(new File([content], name), `file:///${fileCount}`);
}

/** The picker acts as if cancelled until `simulateSelection` gives it a file. */
export function createFakeFilePicker() {
  let selectedFile = null;
  return {
    importFile: async url => createFakeFile(url.split('/').pop()),
    pickFile: async () => selectedFile,
    simulateSelection(name, content) {
      selectedFile = createFakeFile(name, content);
    },
  };
}
