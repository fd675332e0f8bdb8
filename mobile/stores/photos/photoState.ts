import type { Photo } from '@dahlia/domain/records/record';
import { create } from 'zustand';

export interface RefusedPhoto {
  photo: Photo;
  reason: string;
}

export interface PhotoState {
  /** Photos on this device that the server does not have yet. */
  waiting: Photo[];
  /** Those that wait for the grower, since sending again would not help. */
  refused: RefusedPhoto[];
  /** Why the last attempt to upload failed, until one works. */
  failure: string | null;
}

export const NO_PHOTOS: PhotoState = {
  waiting: [],
  refused: [],
  failure: null,
};

export const usePhotoState = create<PhotoState>(() => NO_PHOTOS);
