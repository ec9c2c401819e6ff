interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copies that `shareFile` left on this device. */
  deleteSharedFiles: () => void;
}
