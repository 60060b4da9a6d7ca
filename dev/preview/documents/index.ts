import type { DocumentAdapters } from '@/device/documents/types';

function openDocumentTab(html: string): Window | null {
  return window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

export const documentAdapters: DocumentAdapters = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, sizeBytes: file.size, formPart: file } : null);
      });
      input.click();
    }),

  async printHtml(html) {
    const tab = openDocumentTab(html);
    tab?.addEventListener('load', () => tab.print());
  },

  // A page cannot render a PDF itself; the tab's print dialog can save one.
  sharePdf: async (html) => void openDocumentTab(html),
};
