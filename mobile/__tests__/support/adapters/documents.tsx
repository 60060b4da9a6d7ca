export function createDocumentAdapters() {
  return {
    pickDocument: jest.fn(async () => ({ name: 'stock.csv', sizeBytes: 1024, formPart: 'file content' })),
    printHtml: jest.fn(async () => undefined),
    sharePdf: jest.fn(async () => undefined),
  };
}
