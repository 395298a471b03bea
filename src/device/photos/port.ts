/** The app's own JPEG files, by name. */
export interface PhotoFolder {
  /** Something that an Image can show. It is asked for each time, as the folder can move. */
  uri(name: string): Promise<string | null>;
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export type PickedPhoto = { jpeg: Uint8Array } | 'cancelled' | 'denied' | 'unreadable';

export interface Photos {
  /** Cropped to a square, scaled down, and encoded afresh, which drops location data. */
  pick(source: 'camera' | 'library'): Promise<PickedPhoto>;
  /** The photo that was picked while the system ended the app, once. Only Android does that. */
  takePending?: () => Promise<PickedPhoto>;
  folder(name: string): PhotoFolder;
}
