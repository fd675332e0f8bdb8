import type {
  Listing,
  ListingChange,
  ListingFilters,
  NewListing,
  Page,
  Seller,
  ShownPlant,
} from '@dahlia/domain/market/listing';
import type {
  NewOrder,
  Order,
  PayoutAccount,
  Shipment,
} from '@dahlia/domain/market/order';
import type { BlockedUser, NewReport } from '@dahlia/domain/market/report';
import type { NewReview, Review } from '@dahlia/domain/market/review';
import { Platform } from 'react-native';
import { api } from './api';

const fromPhone = Platform.OS !== 'web';

const get = async <Reply>(path: string, params?: object) =>
  (await api.get<Reply>(path, { params })).data;
const post = async <Reply>(path: string, body: object = {}) =>
  (await api.post<Reply>(path, body)).data;

export const marketService = {
  listings: (filters: ListingFilters, cursor?: string) =>
    get<Page<Listing>>('/listings', { ...filters, cursor }),
  ownListings: (cursor?: string) =>
    get<Page<Listing>>('/me/listings', { cursor }),
  listing: (id: string) => get<Listing>(`/listings/${id}`),
  addListing: (listing: NewListing) => post<Listing>('/listings', listing),
  changeListing: async (id: string, change: ListingChange) =>
    (await api.patch<Listing>(`/listings/${id}`, change)).data,

  storefront: (id: string) =>
    get<Seller & { showsGarden: boolean }>(`/storefronts/${id}`),
  reviews: (id: string, cursor?: string) =>
    get<Page<Review>>(`/storefronts/${id}/reviews`, { cursor }),
  garden: async (id: string) => ({
    ...(await get<{ items: ShownPlant[] }>(`/storefronts/${id}/garden`)),
    nextCursor: null,
  }),

  orders: (as: 'buyer' | 'seller', cursor?: string) =>
    get<Page<Order>>('/orders', { as, cursor }),
  order: (id: string) => get<Order>(`/orders/${id}`),
  placeOrder: (order: NewOrder) =>
    post<Order>('/orders', { ...order, fromPhone }),
  cancel: (id: string) => post(`/orders/${id}/cancel`),
  ship: (id: string, shipment: Shipment) =>
    post(`/orders/${id}/ship`, shipment),
  receive: (id: string) => post(`/orders/${id}/receive`),
  dispute: (id: string, reason: string) =>
    post(`/orders/${id}/dispute`, { reason }),
  review: (id: string, review: NewReview) =>
    post(`/orders/${id}/review`, review),
  reply: (reviewId: string, text: string) =>
    post(`/reviews/${reviewId}/reply`, { text }),

  payoutAccount: () => get<PayoutAccount>('/payout-account'),
  payoutSetup: () => post<{ url: string }>('/payout-account', { fromPhone }),

  report: (report: NewReport) => post('/reports', report),
  blocked: () => get<{ items: BlockedUser[] }>('/blocks'),
  block: (id: string) => api.put(`/blocks/${id}`, {}),
  unblock: (id: string) => api.delete(`/blocks/${id}`),
  alerts: () => get<{ wanted: boolean }>('/wishlist/alerts'),
  setAlerts: (wanted: boolean) => api.put('/wishlist/alerts', { wanted }),
};
