import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ReceiptStorage } from './types';

function getFile(localPath: string): File {
  return new File(Paths.document, localPath);
}

export const expoReceiptStorage: ReceiptStorage = {
  // A full disk fails on the temporary file. The calls are synchronous, so concurrent saves cannot interleave.
  async writeFile(localPath, bytes) {
    const destination = getFile(localPath);
    const temporaryFile = new File(destination.parentDirectory, 'download.tmp');
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    temporaryFile.moveSync(destination, { overwrite: true });
  },

  async readFileAsBase64(localPath) {
    const file = getFile(localPath);
    return file.exists ? file.base64() : null;
  },

  async deleteFile(localPath) {
    const file = getFile(localPath);
    if (file.exists) file.delete();
  },

  async shareFile(localPath) {
    await shareAsync(getFile(localPath).uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
