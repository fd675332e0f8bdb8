import type {
  SuggestedVariety,
  VarietyPhoto,
} from '@dahlia/domain/library/contributions';
import { api } from './api';

export const contributionService = {
  photos: async (varietyId: string) =>
    (await api.get<{ items: VarietyPhoto[] }>(`/varieties/${varietyId}/photos`))
      .data.items,
  sendPhoto: (varietyId: string, mediaId: string) =>
    api.post(`/varieties/${varietyId}/photos`, { mediaId }),
  suggest: (variety: SuggestedVariety) =>
    api.post('/variety-suggestions', variety),
};
