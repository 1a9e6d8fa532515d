export interface ExportFileWriter {
  /** Appends `bytes`. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The directory that holds the latest export. */
export interface ExportFiles {
  createFile(name: string): Promise<ExportFileWriter>;
  /** Opens the share sheet for a closed file. */
  shareFile(name: string): Promise<void>;
  deleteFiles(): Promise<void>;
}

export interface ExportServices {
  exportFiles: ExportFiles;
}

export type ExportStage = 'records' | 'photos' | 'album';

export interface ExportProgress {
  stage: ExportStage;
  /** The stage's completed part, from 0 to 1. */
  stageFraction: number;
  /** The records and photos that the export has found so far. */
  recordCount: number;
  photoCount: number;
}

export interface MissingPhoto {
  /** The path that the photo would have had in the ZIP. */
  file: string;
  /** What the user sees, such as `Meal photo by Mina, Jan 9, 2027`. */
  description: string;
}

export interface ExportSummary {
  byteCount: number;
  recordCount: number;
  /** Excludes `missingPhotos`. */
  photoCount: number;
  missingPhotos: MissingPhoto[];
}
