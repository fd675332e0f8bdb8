import { Refusal } from '@dahlia/domain/common/refusal';
import type Stripe from 'stripe';
import type { Payment, Processor } from './processor';

const idOf = (object: string | { id: string }) =>
  typeof object === 'string' ? object : object.id;

const item = (name: string, cents: number, quantity: number) => ({
  quantity,
  price_data: { currency: 'usd', unit_amount: cents, product_data: { name } },
});

/** Stripe Connect, holding funds by separate charges and transfers. */
export function stripeProcessor(
  stripe: Stripe,
  webhookSecret: string
): Processor {
  async function paymentOf(checkoutId: string): Promise<Payment> {
    const session = await stripe.checkout.sessions.retrieve(checkoutId, {
      expand: ['payment_intent'],
    });
    if (session.payment_status !== 'paid')
      return { status: session.status === 'expired' ? 'expired' : 'open' };
    const intent = session.payment_intent;
    const charge = typeof intent === 'object' && intent?.latest_charge;
    if (!charge) throw new Error(`${checkoutId} is paid, but has no charge.`);
    const cents = session.amount_total ?? 0;
    return { status: 'paid', chargeId: idOf(charge), cents };
  }

  async function refundsOn(charge: string) {
    const { data } = await stripe.refunds.list({ charge, limit: 100 });
    const live = data.filter(
      ({ status }) => status !== 'failed' && status !== 'canceled'
    );
    const refunded = live.reduce((sum, { amount }) => sum + amount, 0);
    return { tries: data.length, live, refunded };
  }

  function verified(body: Buffer, signature: string): Stripe.Event {
    try {
      return stripe.webhooks.constructEvent(body, signature, webhookSecret);
    } catch {
      throw new Refusal('bad_signature', 'The signature does not match.');
    }
  }

  return {
    paymentOf,

    async openCheckout({ orderId, shippingCents, returnUrl, ...order }) {
      const { id, url } = await stripe.checkout.sessions.create(
        {
          mode: 'payment',
          allowed_payment_method_types: ['card'],
          client_reference_id: orderId,
          payment_intent_data: { transfer_group: orderId },
          line_items: [
            item(order.name, order.priceCents, order.qty),
            ...(shippingCents > 0 ? [item('Shipping', shippingCents, 1)] : []),
          ],
          success_url: returnUrl,
          cancel_url: returnUrl,
          expires_at: Math.floor(order.expiresAt.getTime() / 1000),
        },
        { idempotencyKey: `checkout-${orderId}` }
      );
      if (!url) throw new Error(`${id} has no page.`);
      return { id, url };
    },

    async closeCheckout(checkoutId) {
      try {
        await stripe.checkout.sessions.expire(checkoutId);
        return { status: 'expired' };
      } catch (error) {
        // Only an open session can be expired.
        const payment = await paymentOf(checkoutId);
        if (payment.status === 'open') throw error;
        return payment;
      }
    },

    async *checkoutsSince(time) {
      const sessions = stripe.checkout.sessions.list({
        created: { gte: Math.floor(time.getTime() / 1000) },
        limit: 100,
      });
      for await (const { id, status, client_reference_id } of sessions)
        if (status !== 'expired' && client_reference_id)
          yield { id, orderId: client_reference_id };
    },

    async chargebackOn(charge) {
      const { data } = await stripe.disputes.list({ charge });
      const dispute = data.find(
        ({ status }) => !['won', 'warning_closed', 'prevented'].includes(status)
      );
      if (!dispute) return null;
      const status = dispute.status === 'lost' ? 'lost' : 'open';
      return { id: dispute.id, status };
    },

    findTransfer: async orderId =>
      (await stripe.transfers.list({ transfer_group: orderId })).data[0]?.id,

    async transfer({ orderId, chargeId, cents, attempt }, destination) {
      const { id } = await stripe.transfers.create(
        {
          amount: cents,
          currency: 'usd',
          destination,
          source_transaction: chargeId,
          transfer_group: orderId,
        },
        { idempotencyKey: `payout-${orderId}-${attempt}` }
      );
      return id;
    },

    isRefunded: async (charge, cents) =>
      (await refundsOn(charge)).refunded >= cents,

    async refund({ orderId, chargeId: charge, cents, attempt }) {
      const { tries, live, refunded } = await refundsOn(charge);
      // With no amount it refunds what is left, should part be refunded by hand.
      if (refunded < cents)
        live.unshift(
          await stripe.refunds.create(
            { charge },
            { idempotencyKey: `refund-${orderId}-${tries}-${attempt}` }
          )
        );
      const isDone = live.every(({ status }) => status === 'succeeded');
      return isDone ? live[0]?.id : undefined;
    },

    async createAccount(email) {
      const { id } = await stripe.v2.core.accounts.create({
        contact_email: email,
        dashboard: 'express',
        identity: { country: 'us' },
        defaults: {
          responsibilities: {
            fees_collector: 'application',
            losses_collector: 'application',
          },
        },
        configuration: {
          recipient: {
            capabilities: {
              stripe_balance: { stripe_transfers: { requested: true } },
            },
          },
        },
      });
      return id;
    },

    async onboardingUrl(account, returnUrl) {
      const { url } = await stripe.v2.core.accountLinks.create({
        account,
        use_case: {
          type: 'account_onboarding',
          account_onboarding: { refresh_url: returnUrl, return_url: returnUrl },
        },
      });
      return url;
    },

    async canBePaid(accountId) {
      const { configuration } = await stripe.v2.core.accounts.retrieve(
        accountId,
        { include: ['configuration.recipient'] }
      );
      const balance = configuration?.recipient?.capabilities?.stripe_balance;
      return balance?.stripe_transfers?.status === 'active';
    },

    readWebhook(body, signature) {
      const event = verified(body, signature);
      switch (event.type) {
        case 'checkout.session.completed':
        case 'checkout.session.expired':
          return { checkoutId: event.data.object.id };
        case 'charge.dispute.created':
        case 'charge.dispute.closed':
          return { chargeId: idOf(event.data.object.charge) };
        default:
          return null;
      }
    },
  };
}
