import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { varieties } from '../library/tables';
import { alreadyDecided, type QueueKind } from '../moderation/queueKind';
import { movePhoto } from './photos';
import { varietyPhotos } from './tables';

export const contributedPhotos: QueueKind = {
  kind: 'photo',
  decisions: ['approve', 'reject'],

  async waiting({ db }, limit) {
    const rows = await db
      .select({
        photo: varietyPhotos,
        name: varieties.name,
        credit: users.displayName,
      })
      .from(varietyPhotos)
      .innerJoin(varieties, eq(varieties.id, varietyPhotos.varietyId))
      .innerJoin(users, eq(users.id, varietyPhotos.userId))
      .where(eq(varietyPhotos.status, 'pending'))
      .orderBy(varietyPhotos.createdAt)
      .limit(limit);
    return rows.map(({ photo, name, credit }) => ({
      id: photo.id,
      heading: 'Library photo',
      title: name,
      details: [{ label: 'Credit', value: credit }],
      mediaIds: [photo.mediaId],
      createdAt: photo.createdAt.toISOString(),
      decisions: [
        { value: 'approve', label: 'Approve' },
        { value: 'reject', label: 'Reject' },
      ],
    }));
  },

  async decide({ db }, id, decision) {
    const status = decision === 'approve' ? 'approved' : 'rejected';
    const isMoved = await db.transaction(tx =>
      movePhoto(tx, id, 'pending', status)
    );
    if (!isMoved) throw alreadyDecided();
  },
};
