import type { Route } from './route';

type Subject = { plantId?: string; seedlingId?: string } | undefined;

export const Camera: Route<Subject> = {
  path: 'camera',
  tab: 'Garden',
  needsAccount: true,
  load: () => import('@/app/screens/photos/CameraScreen'),
};

export const Gallery: Route<Subject> = {
  path: 'gallery',
  tab: 'Garden',
  needsAccount: true,
  load: () => import('@/app/screens/photos/GalleryScreen'),
};
