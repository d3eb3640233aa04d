import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoReceiptStorage } from './expoReceiptStorage';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const localPath = 'receipts/receipt-4827-1936-5056.pdf';

function writeText(text) {
  return expoReceiptStorage.writeFile(localPath, new Uint8Array(Buffer.from(text)));
}

beforeEach(() => writeText('first'));

test('a write replaces the file', async () => {
  await writeText('second');

  expect(await expoReceiptStorage.readFileAsBase64(localPath)).toBe(btoa('second'));
});

test('a write to a full disk leaves the file intact', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(writeText('second')).rejects.toThrow('ENOSPC');

  expect(await expoReceiptStorage.readFileAsBase64(localPath)).toBe(btoa('first'));
});

test('a deleted file reads as null', async () => {
  await expoReceiptStorage.deleteFile(localPath);

  expect(await expoReceiptStorage.readFileAsBase64(localPath)).toBeNull();
});

test('the share sheet gets the file as a PDF', async () => {
  await expoReceiptStorage.shareFile(localPath);

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\/receipt-4827-1936-5056\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
