import { generatePDF } from 'react-native-html-to-pdf';
import { fileSystem, systemTemporaryDirectory } from '@device/fileSystem';
import { pdfRenderer } from '@device/pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('@device/fileSystem', () => ({
  fileSystem:
    require('../../dev/standIns/createMemoryFileSystem').createMemoryFileSystem(),
  systemTemporaryDirectory: '/cache',
}));

async function writePdf({ html, fileName }) {
  const filePath = `${systemTemporaryDirectory}/${fileName}123.pdf`;
  await fileSystem.writeFile(filePath, new TextEncoder().encode(html));
  return { filePath };
}

async function readText(filePath) {
  return new TextDecoder().decode(await fileSystem.readFile(filePath));
}

beforeEach(async () => {
  await fileSystem.makeDirectory(systemTemporaryDirectory);
  generatePDF.mockImplementation(writePdf);
});

describe('pdfRenderer.renderPdf', () => {
  test('resolves a path inside temporaryDirectory', async () => {
    const filePath = await pdfRenderer.renderPdf({
      html: 'a',
      fileName: 'Handoff',
    });

    expect(filePath).toBe(`${fileSystem.temporaryDirectory}/Handoff.pdf`);
  });

  test('gives each of two concurrent calls its own content', async () => {
    const filePaths = await Promise.all([
      pdfRenderer.renderPdf({ html: 'a', fileName: 'first' }),
      pdfRenderer.renderPdf({ html: 'b', fileName: 'second' }),
    ]);

    expect(await Promise.all(filePaths.map(readText))).toEqual(['a', 'b']);
  });

  test('removes the partial file of a failed conversion', async () => {
    generatePDF.mockImplementation(async options => {
      await writePdf(options);
      throw new Error('write failed');
    });

    await expect(
      pdfRenderer.renderPdf({ html: 'a', fileName: 'Handoff' }),
    ).rejects.toThrow('write failed');

    expect(await fileSystem.listDirectory(systemTemporaryDirectory)).toEqual(
      [],
    );
  });
});
