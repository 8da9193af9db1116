import { waitUntil } from '../../support/waitUntil';

export async function captureSeeded(app) {
  await app.signIn();
  await app.openRoute('/checklists');
  await app.page.getByText('1 expired').waitFor();
  await app.captureScreen('checklists-list');
  await app.pressButton(/Safety/);
  await app.captureScreen('checklists-safety');

  await app.pressButton('Edit');
  const handle = await app.page.getByLabel(/^Reorder Life jacket/).boundingBox();
  await app.page.mouse.move(handle.x + 20, handle.y + 20);
  await app.page.mouse.down();
  await app.page.mouse.move(handle.x + 20, handle.y + 130, { steps: 8 });
  await app.captureScreen('checklists-reordering');
  await app.page.mouse.move(handle.x + 20, app.page.viewportSize().height - 10, { steps: 8 });
  // Holding the row at the bottom edge scrolls the list to its end.
  await waitUntil(async () => {
    const { y } = await app.page.getByLabel('New item').boundingBox();
    return y < app.page.viewportSize().height - 20;
  });
  await app.page.mouse.up();
  await app.captureScreen('checklists-reordered');

  await app.pressButton(/^Flares/);
  await app.captureScreen('checklists-item-editor');

  await app.pressButton('Cancel');
  await app.pressButton('Done');
  // The second tap lands on Undo Reset, which must ignore it.
  await app.page.getByRole('button', { name: 'Reset' }).dblclick({ delay: 60 });
  await app.captureScreen('checklists-reset');
  await app.page.getByRole('button', { name: 'Undo Reset' }).waitFor();
}

export async function captureEmpty(app) {
  await app.signIn();
  await app.openRoute('/checklists');
  await app.captureScreen('checklists-new-account');
  await app.pressButton('Add checklist');
  await app.page.getByLabel('Title').fill('Offshore Trip');
  await app.captureScreen('checklists-editor');
  await app.pressButton('Save');
  await app.page.getByLabel('New item').fill('Ditch bag');
  await app.captureScreen('checklists-no-items');
}
