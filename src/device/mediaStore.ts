type MediaFile = {
  /** The same id on every try, so that a repeated upload is stored once. */
  id: string;
  base64: string;
};

export type MediaStore = {
  /** Stores a photo and answers its address. Progress runs from 0 to 1. */
  put(file: MediaFile, onProgress?: (fraction: number) => void): Promise<string>;
  remove(url: string): Promise<void>;
};
