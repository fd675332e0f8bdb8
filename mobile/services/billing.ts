/** Garden+ as a store sells it. */
export interface Offer {
  id: string;
  /** As the store words it, such as "$24.99 a year". */
  price: string;
}

export interface Receipt {
  store: 'local' | 'apple' | 'google';
  receipt: string;
}

/** What the app needs of a store. Null means canceled, or nothing found. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(offerId: string, userId: string): Promise<Receipt | null>;
  restore(userId: string): Promise<Receipt | null>;
}
