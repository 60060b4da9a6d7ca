import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { getExportDirectory } from '../sharing/getExportDirectory';
import type { DocumentAdapters } from './types';

// In points. Only iOS reads `margins`; Android takes them from the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

/** iOS rejects when the print dialog is closed without printing. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const documentAdapters: DocumentAdapters = {
  async pickDocument() {
    // No type filter: file providers disagree on the type of a CSV file, and the server checks the content.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    // React Native's FormData takes a file reference in place of a Blob, and Android requires its `type`.
    const formPart = { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' };
    return { name: asset.name, sizeBytes: asset.size, formPart: formPart as unknown as Blob };
  },

  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_PAGE });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const namedFile = new File(getExportDirectory(), fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
  },
};
