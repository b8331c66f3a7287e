import Share from 'react-native-share';

async function openShareSheet({ title, ...content }) {
  await Share.open({ title, subject: title, failOnCancel: false, ...content });
}

function buildFileUrl(filePath) {
  return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
}

export const shareSheet = {
  shareText: ({ title, text }) => openShareSheet({ title, message: text }),
  shareFile: ({ title, filePath, mimeType }) =>
    openShareSheet({ title, url: buildFileUrl(filePath), type: mimeType }),
};
