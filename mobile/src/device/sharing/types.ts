export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

export interface DownloadedFile {
  uri: string;
  name: string;
}

/** `status` is the HTTP error status, or 0 when no complete response arrived. */
export type DownloadResult = { ok: true; file: DownloadedFile } | { ok: false; status: number };

export interface SharingAdapters {
  sharing: {
    downloadFile(request: DownloadRequest): Promise<DownloadResult>;
    /** Opens the share sheet. */
    shareFile(file: DownloadedFile, mimeType: string): Promise<void>;
    /** Deletes the app's copies of exported and imported files. */
    deleteCachedFiles(): Promise<void>;
  };
}
