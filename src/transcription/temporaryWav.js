import { nanoid } from 'nanoid';

import { encodeWav } from '@utils/wav';

export const TEMPORARY_WAV_PREFIX = 'decode-';

/** Calls `callback` with the path of a WAV file of `samples`, and then removes the file. */
export async function withTemporaryWav(fileSystem, samples, callback) {
  const filePath = `${fileSystem.temporaryDirectory}/${TEMPORARY_WAV_PREFIX}${nanoid()}.wav`;
  // The operating system may remove this directory when storage is low.
  await fileSystem.makeDirectory(fileSystem.temporaryDirectory);
  try {
    await fileSystem.writeFile(filePath, encodeWav(samples));
    return await callback(filePath);
  } finally {
    await fileSystem.remove(filePath);
  }
}
