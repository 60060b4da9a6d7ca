import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { documentAdapters } from '@/device/documents';

const mockMoveFile = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/device/sharing/getExportDirectory', () => ({ getExportDirectory: () => 'file:///cache/exports' }));
jest.mock('expo-file-system', () => ({
  File: function (...parts) {
    const uri = parts.join('/');
    return { uri, move: (destination, options) => mockMoveFile(uri, destination.uri, options) };
  },
}));

it('returns null when picking is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documentAdapters.pickDocument()).toBeNull();
});

it('gives a picked file without a type the type that Android uploads need', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/1', name: 'stock.tsv', size: 90 }],
  });
  expect(await documentAdapters.pickDocument()).toEqual({
    name: 'stock.tsv',
    sizeBytes: 90,
    formPart: { uri: 'file:///cache/1', name: 'stock.tsv', type: 'application/octet-stream' },
  });
});

it('prints on A4', async () => {
  await documentAdapters.printHtml('<p>Record</p>');
  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>Record</p>', width: 595, height: 842 }));
});

it('resolves when the iOS print dialog is cancelled', async () => {
  printAsync.mockRejectedValueOnce(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );
  await expect(documentAdapters.printHtml('')).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  printAsync.mockRejectedValueOnce(new Error('not rendered'));
  await expect(documentAdapters.printHtml('')).rejects.toThrow('not rendered');
});

it('shares the PDF under the given name', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });

  await documentAdapters.sharePdf('', 'AB12CDE.pdf');

  expect(mockMoveFile).toHaveBeenCalledWith('file:///cache/Print/1.pdf', 'file:///cache/exports/AB12CDE.pdf', {
    overwrite: true,
  });
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/exports/AB12CDE.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
