import { MIN_STORAGE_TO_START_BYTES } from '@constants/storage';
import { getFileSizeIfPresent } from '@utils/files';

import { SpeechError } from '../SpeechError';
import { getModelDirectory, markModelInstalled } from './modelFiles';

// The most that a dropped link loses, and that JavaScript holds in memory.
export const RANGE_SIZE_BYTES = 512 * 1024;

export function getModelSizeBytes(model) {
  return model.files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

/** A model must not use the storage that a recording needs. */
async function assertFreeStorage(deviceInfo, remainingBytes) {
  const freeBytes = await deviceInfo.getFreeStorageBytes();
  const requiredBytes = remainingBytes + MIN_STORAGE_TO_START_BYTES;
  if (freeBytes < requiredBytes) {
    throw new SpeechError(
      'storage_insufficient',
      `free storage is ${freeBytes} bytes, expected at least ${requiredBytes}`,
    );
  }
}

async function verifyFile(fileSystem, { name, path, sha256 }) {
  const actualHash = await fileSystem.hashFile(path);
  if (actualHash !== sha256) {
    await fileSystem.remove(path);
    throw new SpeechError(
      'checksum_mismatch',
      `SHA-256 of ${name} is ${actualHash}, expected ${sha256}`,
    );
  }
}

function assertNotAborted(signal) {
  if (signal.aborted) {
    throw new Error('model download was aborted');
  }
}

/**
 * Downloads the bytes of `model` that are not stored yet, verifies each file and
 * installs the model. `onProgress` receives the number of bytes stored.
 */
export async function downloadModel({
  services,
  api,
  model,
  signal,
  onProgress,
}) {
  const { fileSystem, deviceInfo } = services;
  const directory = getModelDirectory(fileSystem, model);
  const files = await Promise.all(
    model.files.map(async file => {
      const path = `${directory}/${file.name}`;
      const storedBytes = await getFileSizeIfPresent(fileSystem, path);
      return { ...file, path, storedBytes };
    }),
  );
  const countStoredBytes = () =>
    files.reduce((sum, file) => sum + file.storedBytes, 0);

  onProgress(countStoredBytes());
  await assertFreeStorage(
    deviceInfo,
    getModelSizeBytes(model) - countStoredBytes(),
  );
  await fileSystem.makeDirectory(directory);

  for (const file of files) {
    while (file.storedBytes < file.sizeBytes) {
      const bytes = await api.speechModels.downloadFileRange({
        modelId: model.id,
        fileName: file.name,
        startByte: file.storedBytes,
        endByte:
          Math.min(file.storedBytes + RANGE_SIZE_BYTES, file.sizeBytes) - 1,
        signal,
      });
      assertNotAborted(signal);
      await fileSystem.appendFile(file.path, bytes);
      file.storedBytes += bytes.length;
      onProgress(countStoredBytes());
    }
    await verifyFile(fileSystem, file);
  }
  assertNotAborted(signal);
  await markModelInstalled(fileSystem, model);
}
