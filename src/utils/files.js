/** Returns the names in `directory`, or none when it does not exist. */
export async function listNamesIfPresent(fileSystem, directory) {
  return (await fileSystem.exists(directory))
    ? fileSystem.listDirectory(directory)
    : [];
}

/** Returns the size of `filePath` in bytes, or 0 when it does not exist. */
export async function getFileSizeIfPresent(fileSystem, filePath) {
  return (await fileSystem.exists(filePath))
    ? fileSystem.getFileSize(filePath)
    : 0;
}
