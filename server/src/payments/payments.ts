import { Refusal } from '@dahlia/domain/common/refusal';
import type { Clock } from '../platform/clock';
import type { Settings } from '../platform/settings';
import type { Processor } from './processor';
import { StandIn } from './standIn/standIn';
import { stripeProcessor } from './stripeProcessor';

const PATIENCE = { timeout: 6_000, maxNetworkRetries: 1, telemetry: false };

/** Without a URL, the SDK calls Stripe itself. */
function addressOf(url: string | undefined) {
  if (!url) return undefined;
  const { hostname: host, port, protocol } = new URL(url);
  return protocol === 'https:'
    ? { host, port: port || 443, protocol: 'https' as const }
    : { host, port: port || 80, protocol: 'http' as const };
}

/** Stripe in production. In local mode, the same SDK and the stand-in. */
export class Payments {
  readonly standIn: StandIn | undefined;
  private connecting: Promise<Processor> | undefined;

  constructor(
    private readonly settings: Settings,
    clock: Clock
  ) {
    if (settings.mode === 'local')
      this.standIn = new StandIn(settings.DATA_DIR, clock);
  }

  get isSetUp(): boolean {
    return Boolean(this.standIn ?? this.settings.STRIPE_SECRET_KEY);
  }

  /** The SDK is large, so it loads when it is first needed. */
  processor(): Promise<Processor> {
    return (this.connecting ??= this.connect());
  }

  async close(): Promise<void> {
    await this.standIn?.close();
  }

  private async connect(): Promise<Processor> {
    const { standIn, settings } = this;
    const key = standIn?.key ?? settings.STRIPE_SECRET_KEY;
    const secret = standIn?.webhookSecret ?? settings.STRIPE_WEBHOOK_SECRET;
    if (!key || !secret)
      throw new Refusal(
        'payments_not_set_up',
        'Card payments are not set up on this server.'
      );
    const { default: Stripe } = await import('stripe');
    const address =
      (await standIn?.listen()) ?? addressOf(settings.STRIPE_API_URL);
    return stripeProcessor(
      new Stripe(key, { ...PATIENCE, ...address }),
      secret
    );
  }
}
