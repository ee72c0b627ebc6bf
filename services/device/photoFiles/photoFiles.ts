/** The phone's own copies of photos, named by photo id, in a folder the system does not clear. */
export interface PhotoFiles {
  /** Shrinks a picture from the camera to a JPEG fit for upload, and stores it. */
  keep(photoId: string, cameraUri: string): Promise<void>;
  /** An address that an image view can show, or null if there is no such copy. */
  uri(photoId: string): Promise<string | null>;
  /** Null if there is no such copy. */
  read(photoId: string): Promise<Uint8Array | null>;
  /** Safe to call when there is no such copy. */
  remove(photoId: string): Promise<void>;
  list(): Promise<string[]>;
  /** Whether the camera has ample room for its next pictures. */
  hasRoom(): Promise<boolean>;
}
