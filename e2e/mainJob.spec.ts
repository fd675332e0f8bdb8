import { test } from './support/fixtures';
import { doMainJob } from './support/mainJob';

test('add a dahlia, record its season, count its tubers, see what is stored', async ({
  page,
  server,
  clock,
  email,
  newPhone,
}) => {
  test.slow();
  await doMainJob({ page, server, clock, email, newPhone });
});
