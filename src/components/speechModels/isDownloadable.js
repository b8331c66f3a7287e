/** An `unknown` model can be requested too: it downloads once the manifest arrives. */
export function isDownloadable({ status }) {
  return ['available', 'failed', 'unknown'].includes(status);
}
