import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';
import { fileSystem, systemTemporaryDirectory } from './fileSystem';

// The library logs its file name on Android, so it never receives one with a patient label.
const INTERMEDIATE_FILE_PREFIX = 'windrow-render';
const PAGE_MARGIN_POINTS = 54;

// On iOS a second conversion replaces the first one's promise, which then never settles.
const conversionMutex = new Mutex();

async function removeIntermediateFiles() {
  const fileNames = await fileSystem.listDirectory(systemTemporaryDirectory);
  for (const fileName of fileNames) {
    if (fileName.startsWith(INTERMEDIATE_FILE_PREFIX)) {
      await fileSystem.remove(`${systemTemporaryDirectory}/${fileName}`);
    }
  }
}

async function convertHtml({ html, fileName }) {
  const outputPath = `${fileSystem.temporaryDirectory}/${fileName}.pdf`;
  await fileSystem.makeDirectory(fileSystem.temporaryDirectory);
  try {
    // The `directory` option writes to external storage on Android, so the file is moved instead.
    const { filePath } = await generatePDF({
      html,
      fileName: INTERMEDIATE_FILE_PREFIX,
      // iOS only. Android takes the margin and the colors from the page's CSS.
      padding: PAGE_MARGIN_POINTS,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
    await fileSystem.moveFile(filePath, outputPath);
    return outputPath;
  } finally {
    await removeIntermediateFiles();
  }
}

export const pdfRenderer = {
  renderPdf: options =>
    conversionMutex.runExclusive(() => convertHtml(options)),
};
