import { File, Paths } from 'expo-file-system';

let made = 0;

/** A temporary file in Expo's simulated file system. */
export function temporaryPicture(): string {
  const file = new File(Paths.cache, `shot-${made++}.jpg`);
  file.write('a picture');
  return file.uri;
}

/** Stands in for services/jpeg, whose work is all native. */
export const toJpeg = async () => temporaryPicture();
