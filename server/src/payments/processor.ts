export interface CheckoutRequest {
  orderId: string;
  name: string;
  qty: number;
  priceCents: number;
  shippingCents: number;
  returnUrl: string;
  expiresAt: Date;
}

export type Payment =
  | { status: 'open' | 'expired' }
  | { status: 'paid'; chargeId: string; cents: number };

export interface Checkout {
  id: string;
  orderId: string;
}

export interface Movement {
  orderId: string;
  chargeId: string;
  cents: number;
  /** A failure is replayed under its key, so each attempt has its own. */
  attempt: number;
}

/** The buyer's bank has taken the money back, for now or for good. */
export type Chargeback = { id: string; status: 'open' | 'lost' } | null;

/** A webhook says only what to look at again. */
export type Prompt = { checkoutId: string } | { chargeId: string } | null;

/** What the Market needs of a card processor. Never call it in a transaction. */
export interface Processor {
  openCheckout(request: CheckoutRequest): Promise<{ id: string; url: string }>;
  paymentOf(checkoutId: string): Promise<Payment>;
  /** Closes the card page, unless it was paid first. */
  closeCheckout(checkoutId: string): Promise<Payment>;
  /** Those opened from this time on, that are paid or can still be. */
  checkoutsSince(time: Date): AsyncIterable<Checkout>;
  chargebackOn(chargeId: string): Promise<Chargeback>;
  findTransfer(orderId: string): Promise<string | undefined>;
  transfer(movement: Movement, accountId: string): Promise<string>;
  /** Whether this much has gone back to the buyer, or is on its way. */
  isRefunded(chargeId: string, cents: number): Promise<boolean>;
  /** Starts a refund if there is none. Gives its id once it has gone through. */
  refund(movement: Movement): Promise<string | undefined>;
  createAccount(email: string): Promise<string>;
  onboardingUrl(accountId: string, returnUrl: string): Promise<string>;
  canBePaid(accountId: string): Promise<boolean>;
  /** Throws a refusal if the signature is wrong. */
  readWebhook(body: Buffer, signature: string): Prompt;
}
