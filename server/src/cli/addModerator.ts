import { emailSchema } from '@dahlia/domain/accounts/signIn';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { accountFor } from '../accounts/users';
import { SetupError } from '../platform/setupError';
import { withServices } from './withServices';

export async function addModerator(typed: string): Promise<void> {
  const email = emailSchema.safeParse(typed).data;
  if (!email) throw new SetupError(`"${typed}" is not an e-mail address.`);
  await withServices(async services => {
    const { id } = await accountFor(services, email);
    await services.db
      .update(users)
      .set({ role: 'moderator' })
      .where(eq(users.id, id));
    services.log.info(`${email} is a moderator.`);
  });
}
