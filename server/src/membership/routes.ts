import { userSchema } from '@dahlia/domain/accounts/user';
import { Refusal } from '@dahlia/domain/common/refusal';
import { textSchema } from '@dahlia/domain/common/text';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { toUser } from '../accounts/users';
import { onlyRow } from '../db/database';
import { userOf } from '../http/access';
import type { Feature } from '../platform/feature';

const receiptSchema = z.object({
  store: z.enum(users.memberStore.enumValues, 'Name the store that sold it.'),
  receipt: textSchema(20_000),
});

export const membership: Feature = {
  routes(api, services) {
    const { db, clock, settings } = services;

    api.post(
      '/membership/receipt',
      {
        config: { access: 'user' },
        schema: {
          summary: 'Join Garden+ with a receipt',
          body: receiptSchema,
          response: { 200: userSchema },
        },
      },
      async request => {
        const { store } = request.body;
        if (store !== 'local' || settings.mode !== 'local')
          throw new Refusal(
            'store_not_set_up',
            'This server does not take Garden+ purchases from that store.',
            'store'
          );

        const memberUntil = new Date(clock.now());
        memberUntil.setUTCFullYear(memberUntil.getUTCFullYear() + 1);
        const member = await db
          .update(users)
          .set({ memberUntil, memberStore: store })
          .where(eq(users.id, userOf(request).id))
          .returning()
          .then(onlyRow);
        return toUser(member, services);
      }
    );
  },
};
