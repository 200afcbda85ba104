import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {createSerialQueue} from '../utils/createSerialQueue';

const CHUNK_COUNT = 16;
const LOW_SURROGATE_PATTERN = /[\uDC00-\uDFFF]/;

function listChunkKeys(key) {
  return Array.from({length: CHUNK_COUNT}, (_, index) => `${key}:${index}`);
}

/** Never returns the middle of a surrogate pair, because UTF-8 cannot encode half of one. */
function getChunkOffset(value, chunkIndex) {
  const offset = Math.ceil((value.length * chunkIndex) / CHUNK_COUNT);
  return LOW_SURROGATE_PATTERN.test(value.charAt(offset)) ? offset + 1 : offset;
}

function getChunk(value, index) {
  return value.slice(
    getChunkOffset(value, index),
    getChunkOffset(value, index + 1),
  );
}

/**
 * Storage for redux-persist, which saves the whole state as one value. Android's SQLite cursor
 * cannot read a row over 2 MB, so each value is spread over CHUNK_COUNT rows, written together.
 */
export function createStorage() {
  const storage = createAsyncStorage('tuppence');
  // AsyncStorage runs each call on its own thread, so an older write could commit last.
  const enqueueWrite = createSerialQueue();
  return {
    async getItem(key) {
      const chunkKeys = listChunkKeys(key);
      const chunksByKey = await storage.getMany(chunkKeys);
      return chunkKeys.map(chunkKey => chunksByKey[chunkKey]).join('') || null;
    },
    setItem(key, value) {
      const entries = listChunkKeys(key).map((chunkKey, index) => [
        chunkKey,
        getChunk(value, index),
      ]);
      return enqueueWrite(() => storage.setMany(Object.fromEntries(entries)));
    },
    removeItem: key =>
      enqueueWrite(() => storage.removeMany(listChunkKeys(key))),
  };
}
