import type { CropId } from '@duocmua/domain/crops';

export type Sample = {
  id: string;
  /** Set on a technique. */
  crop?: CropId;
  hoursAgo: number;
  title: string;
  cover: string;
  /** Drawn where the text says `anh-hinh`. */
  figure?: string;
  text: string;
};
