import {moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy} from '@react-native-documents/picker';

import {filePicker} from './filePicker';
import {localFiles} from './localFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  stat: async () => ({size: 1}),
}));
jest.mock('@react-native-documents/picker', () => ({
  types: {},
  keepLocalCopy: jest.fn(async () => [{localUri: 'file:///cache/copy'}]),
}));

it.each([
  ['Android', 'content://downloads/17', '#Bill%20%232.pdf'],
  ['iOS', 'file:///Inbox/Bill%20%232.pdf', ''],
])(
  'copies a file shared on %s under its own name',
  async (_platform, uri, fragment) => {
    await filePicker.importFile(uri + fragment);

    expect(keepLocalCopy).toHaveBeenLastCalledWith({
      files: [{uri, fileName: 'Bill #2.pdf'}],
      destination: 'cachesDirectory',
    });
  },
);

it('escapes the name in the URI of the copy', async () => {
  const {uri} = await filePicker.importFile('file:///Inbox/Bill%20%232.pdf');

  expect(uri).toMatch(/^file:\/\/\/cache\/.+\/Bill%20%232\.pdf$/);
});

it('moves the copy into the directory that deleteAll removes', async () => {
  await filePicker.importFile('file:///Inbox/bill.pdf');

  await localFiles.deleteAll();

  const [deletedDirectory] = unlink.mock.lastCall;
  expect(moveFile).toHaveBeenLastCalledWith(
    'file:///cache/copy',
    expect.stringContaining(`${deletedDirectory}/`),
  );
});
