import { createBooking, createId } from '@arribo/core/src/testing/factories';

import { clearCache } from './cacheThunks';
import { loadReceipt } from './receiptThunks';
import { createTestStore } from './testing/testStore';

const taxpayerId = '20287654325';

let files;
let downloadReceipt;
let store;

beforeEach(async () => {
  files = new Map();
  downloadReceipt = jest.fn(async () => new Uint8Array([1]));
  const receiptStorage = {
    writeFile: async (localPath, bytes) => files.set(localPath, bytes),
    deleteFile: async (localPath) => files.delete(localPath),
  };
  store = await createTestStore({ api: { downloadReceipt }, receiptStorage });
});

test('concurrent loads of one receipt share a download', async () => {
  await Promise.all([1, 2].map(() => store.dispatch(loadReceipt(createBooking(), taxpayerId))));

  expect(downloadReceipt).toHaveBeenCalledTimes(1);
});

test('at most 100 receipts of uncached trips are kept', async () => {
  for (let index = 0; index < 105; index++) {
    await store.dispatch(loadReceipt(createBooking({ id: createId(index), receiptNumber: String(index) }), taxpayerId));
  }

  expect(files.size).toBe(100);
});

test('clearing the cache also deletes a receipt that is still downloading', async () => {
  const download = store.dispatch(loadReceipt(createBooking(), taxpayerId));

  await Promise.all([store.dispatch(clearCache()), download]);

  expect(files.size).toBe(0);
});
