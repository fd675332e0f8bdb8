import type { openCameraSettings as onPhone } from './cameraSettings';

/** A page cannot open the browser's settings. */
export const openCameraSettings: typeof onPhone = undefined;
