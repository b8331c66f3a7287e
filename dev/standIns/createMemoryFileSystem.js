const DIRECTORY = 'directory';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/**
 * The `fileSystem` service on a Map from each path to its bytes. As on a
 * phone, a write fails when the parent directory is missing.
 */
export function createMemoryFileSystem(entries = new Map()) {
  const dataDirectory = '/data';
  const temporaryDirectory = '/temporary';
  entries.set(dataDirectory, DIRECTORY);
  entries.set(temporaryDirectory, DIRECTORY);

  function getBytes(path) {
    const entry = entries.get(path);
    if (entry === undefined || entry === DIRECTORY) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return entry;
  }

  function assertDirectory(path) {
    if (entries.get(path) !== DIRECTORY) {
      throw new Error(`ENOENT: no directory at ${path}`);
    }
  }

  function setBytes(path, bytes) {
    assertDirectory(getParentPath(path));
    entries.set(path, bytes);
  }

  function writeBytesAt(path, bytes, byteOffset) {
    const previousBytes = entries.get(path) ?? [];
    const nextBytes = new Uint8Array(
      Math.max(previousBytes.length, byteOffset + bytes.length),
    );
    nextBytes.set(previousBytes);
    nextBytes.set(bytes, byteOffset);
    setBytes(path, nextBytes);
  }

  const listPaths = () => [...entries.keys()];

  return {
    dataDirectory,
    temporaryDirectory,
    async makeDirectory(path) {
      for (let ancestor = path; ancestor; ancestor = getParentPath(ancestor)) {
        entries.set(ancestor, DIRECTORY);
      }
    },
    exists: async path => entries.has(path),
    getFileSize: async path => getBytes(path).length,
    async listDirectory(path) {
      assertDirectory(path);
      return listPaths()
        .filter(childPath => getParentPath(childPath) === path)
        .map(childPath => childPath.slice(path.length + 1));
    },
    readFile: async path => getBytes(path).slice(),
    writeFile: async (path, bytes) => setBytes(path, new Uint8Array(bytes)),
    appendFile: async (path, bytes) =>
      writeBytesAt(path, bytes, entries.get(path)?.length ?? 0),
    writeAt: async (path, bytes, byteOffset) =>
      writeBytesAt(path, bytes, byteOffset),
    async moveFile(fromPath, toPath) {
      setBytes(toPath, getBytes(fromPath));
      entries.delete(fromPath);
    },
    async remove(path) {
      listPaths()
        .filter(entryPath => `${entryPath}/`.startsWith(`${path}/`))
        .forEach(entryPath => entries.delete(entryPath));
    },
    async hashFile(path) {
      const digest = await crypto.subtle.digest('SHA-256', getBytes(path));
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    listFilePaths: () =>
      listPaths().filter(path => entries.get(path) !== DIRECTORY),
  };
}
