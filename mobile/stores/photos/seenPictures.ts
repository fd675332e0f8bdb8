import type { PictureSize } from '@dahlia/domain/photos/media';
import { mediaPath } from '@/services/media.service';
import { pictureFiles, type Shelf } from '@/services/pictureFiles';
import { currentUser } from '../signIn';

const MEGABYTE = 1024 * 1024;
/** Apart, so that paging through full photos never pushes out the thumbnails. */
const ROOM = { thumb: 150 * MEGABYTE, full: 100 * MEGABYTE };
const TRIM_EVERY = { thumb: 200, full: 10 };
const DOWNLOADS_AT_ONCE = 4;

export const viewerId = (): string => currentUser()?.id ?? 'guest';

const downloads = { thumb: 0, full: 0 };
const waitingTurns: (() => void)[] = [];
let running = 0;

/** The latest to ask goes first, since that picture is the one in sight. */
async function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
  if (running < DOWNLOADS_AT_ONCE) running++;
  else await new Promise<void>(start => waitingTurns.push(start));
  try {
    return await job();
  } finally {
    const next = waitingTurns.pop();
    if (next) next();
    else running--;
  }
}

/** Removes the pictures fetched longest ago, until the rest fit. */
export async function trimShelf(shelf: Shelf, room: number): Promise<void> {
  const stored = await pictureFiles.list(shelf);
  let bytes = 0;
  const surplus = stored
    .sort((a, b) => b.savedAt - a.savedAt)
    .filter(picture => (bytes += picture.bytes) > room);
  await pictureFiles.remove(
    shelf,
    surplus.map(({ name }) => name)
  );
}

/** A server's picture, from this account's copy on the device if it has one. */
export async function openSeenPicture(
  accountId: string,
  mediaId: string,
  size: PictureSize,
  isWanted: () => boolean
): Promise<string | undefined> {
  const shelf = { accountId, kind: size };
  const stored = await pictureFiles.open(shelf, mediaId).catch(() => undefined);
  if (stored) return stored;

  return inTurn(async () => {
    if (!isWanted() || viewerId() !== accountId) return undefined;
    const path = mediaPath(mediaId, size);
    const uri = await pictureFiles.download(shelf, mediaId, path);
    if (viewerId() !== accountId) await pictureFiles.remove(shelf, [mediaId]);
    if (downloads[size]++ % TRIM_EVERY[size] === 0)
      void trimShelf(shelf, ROOM[size]).catch(() => undefined);
    return uri;
  });
}

/** Removes every picture that this device holds for an account. */
export async function forgetPictures(accountId: string): Promise<void> {
  for (const kind of ['own', 'thumb', 'full'] as const) {
    await pictureFiles.clear({ accountId, kind });
  }
}
