import type { QueueItem } from '@dahlia/domain/moderation/queue';
import { api } from './api';

export const moderationService = {
  queue: async () =>
    (await api.get<{ items: QueueItem[] }>('/moderation')).data.items,
  decide: ({ kind, id }: QueueItem, decision: string) =>
    api.post(`/moderation/${kind}/${id}`, { decision }),
};
