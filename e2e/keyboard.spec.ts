import { expect, test } from './support/fixtures';
import { sampleGrower } from './support/garden';
import { openSignedIn } from './support/signIn';

for (const key of ['Enter', 'Space']) {
  test(`${key} presses each kind of control once, and a sheet gives the focus back`, async ({
    page,
    server,
  }) => {
    await openSignedIn(page, await sampleGrower(server, 'ordinary'), '/garden');
    const button = name => page.getByRole('button', { name, exact: true });

    await button('Select plants').press(key);
    await expect(button('Mark')).toBeDisabled();
    const tile = page.getByTestId('garden-tile').first();
    await tile.press(key);
    await expect(tile).toBeChecked();

    await button('Mark').press(key);
    const culled = page
      .getByRole('dialog')
      .getByRole('radio', { name: 'Culled' });
    await culled.press(key);
    await expect(culled).toBeChecked();

    await button('Close').press(key);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(button('Mark')).toBeFocused();
  });
}
