import type { Instant } from './records';

export interface MediaStore {
  upload(localUri: string, path: string): Promise<{ path: string }>;
  /** Resolves with a local URL for the JPEG at `path`; rejects while it cannot be fetched. */
  urlFor(path: string): Promise<string>;
}

/** `outbox` is durable. The operating system may purge `cache`. */
export type FileArea = 'outbox' | 'cache';

export interface StoredFile {
  name: string;
  size: number;
  modifiedAt: Instant;
}

export interface FileStore {
  readBytes(uri: string): Promise<Uint8Array>;
  /** Resolves with the URI of the written file. */
  writeFile(area: FileArea, name: string, bytes: Uint8Array): Promise<string>;
  findFileUri(area: FileArea, name: string): Promise<string | null>;
  deleteFile(area: FileArea, name: string): Promise<void>;
  listFiles(area: FileArea): Promise<StoredFile[]>;
  clearArea(area: FileArea): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

/** An original file from the picker. */
export interface PickedPhoto {
  uri: string;
  takenAt: Instant | null;
}

export type PickResult = { status: 'picked'; photos: PickedPhoto[] } | { status: 'denied' };

export interface PhotoPicker {
  /** A cancelled picker gives no photos. */
  pickPhotos(source: PhotoSource, selectionLimit: number): Promise<PickResult>;
  /** Returns a photo that was picked while Android had destroyed the app's activity. */
  recoverPhoto(): Promise<PickedPhoto | null>;
}

/** An upright JPEG without metadata, and its thumbnail, both in temporary files. */
export interface PreparedPhoto extends PickedPhoto {
  thumbnailUri: string;
  width: number;
  height: number;
}

/** A form's photo: the stored one's path, a new one, or none. */
export type PhotoValue = string | PreparedPhoto | null;
