import {keepLocalCopy} from '@react-native-documents/picker';

import {filePicker} from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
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
