// Upcoming, views, selections and a second list, as a phone draws them.
import { app } from '../support/phoneApp';

async function pressAll(...names) {
  for (const name of names) await app.press(name);
}

test('Upcoming opens to a month whose numbers keep to their cells, and adds to the chosen day', async () => {
  const folder = await app.openWith('Bins due:2030-01-15 rec:+1m\n');
  await app.press('Upcoming', 'tab');
  await pressAll('Show month', /31/);
  expect(app.screen.getByText('31').props.maxFontSizeMultiplier).toBe(1.3);
  await app.type('Add a task', 'Taxi 3pm');
  await pressAll(/^Set due/, 'Add');
  expect(folder.text('todo.txt')).toContain('Taxi due:2030-01-31 rem:15:00\n');
});

test('what a search finds is refiled, saved as a view, and moved to a new list', async () => {
  const folder = await app.openWith('Buy milk\nRake\nBuy eggs\n');
  await pressAll('Views and lists', 'Add a list', 'New list');
  await app.enter('List name', 'shopping');
  await pressAll('Views and lists', 'todo.txt', 'Search');
  await app.type('Search tasks', 'buy');
  await pressAll('Select tasks', 'Select all', 'Names for selected');
  await app.enter('Find or add a name', '@shop');
  await pressAll('Set names', 'Save view');
  await app.enter('View name', 'To buy');
  expect(app.titles()).toEqual(['Buy milk', 'Buy eggs']);
  await pressAll('Select tasks', 'Select all', 'Move selected', 'shopping.txt');
  expect(folder.text('shopping.txt')).toBe('Buy milk @shop\nBuy eggs @shop\n');
  expect(app.shows('Nothing in this view')).toBe(true);
});
