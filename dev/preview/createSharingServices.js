function downloadFile(fileName, content) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Sharing downloads the text, or the HTML from which a phone renders its PDF. */
export function createSharingServices(fileSystem) {
  return {
    clipboard: { setText: text => navigator.clipboard.writeText(text) },
    pdfRenderer: {
      async renderPdf({ html, fileName }) {
        const filePath = `${fileSystem.temporaryDirectory}/${fileName}.html`;
        await fileSystem.writeFile(filePath, new TextEncoder().encode(html));
        return filePath;
      },
    },
    shareSheet: {
      shareText: async ({ title, text }) => downloadFile(`${title}.txt`, text),
      shareFile: async ({ title, filePath }) =>
        downloadFile(`${title}.html`, await fileSystem.readFile(filePath)),
    },
  };
}
