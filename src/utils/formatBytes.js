const BYTES_PER_MEGABYTE = 1e6;

/** Returns a size in the decimal units of the system's storage settings: `136 MB` or `1.2 GB`. */
export function formatBytes(byteCount, language) {
  const megabytes = Math.round(byteCount / BYTES_PER_MEGABYTE);
  if (megabytes < 1000) {
    return `${megabytes} MB`;
  }
  const gigabytes = (megabytes / 1000).toLocaleString(language, {
    maximumFractionDigits: 1,
  });
  return `${gigabytes} GB`;
}
