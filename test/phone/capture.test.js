import { app, phone } from '../support/phoneApp';
import { haptics } from '../stand-ins/views';

test('acceptance 1: empty start', async () => {
  await app.launch();
  await app.press('Create new todo.txt');
  expect(app.shows('No tasks yet')).toBe(true);
  expect(phone.newFileFolder().bytes('todo.txt')).toHaveLength(0);
  await app.launch();
  expect(app.shows('No tasks yet')).toBe(true);
});

test('acceptance 2: add with date', async () => {
  const folder = await app.openWith('');
  await app.enter('Add a task', '(B) Call plumber +House @phone due:2030-05-01');
  expect(folder.text('todo.txt')).toBe('(B) 2030-01-14 Call plumber +House @phone due:2030-05-01\n');
  expect(['+House', '@phone'].map(app.shows)).toEqual([true, true]);
});

test('acceptance 3: suggestions', async () => {
  await app.openWith('Paint +House\n');
  await app.type('Add a task', 'Sweep +Ho');
  await app.press('Insert +House');
  expect(app.screen.getByLabelText('Add a task').props.value).toBe('Sweep +House ');
});

test('acceptance 4: complete and restore', async () => {
  const folder = await app.openWith('(A) 2030-01-02 Call\n');
  await app.tick('Call');
  expect(folder.text('todo.txt')).toBe('x 2030-01-14 2030-01-02 Call pri:A\n');
  expect(haptics).toHaveBeenCalledTimes(1);
  await app.tick('Call');
  expect(folder.text('todo.txt')).toBe('(A) 2030-01-02 Call\n');
});

test('a screen reader can edit, prioritise, date and delete, and undo', async () => {
  const folder = await app.openWith('Rake\nWeed\n');
  await app.rowAction('Rake', 'Edit');
  await app.enter('Edit task line', 'Rake @yard');
  await app.rowAction('Rake', 'Priority');
  await app.press('Q', 'radio');
  await app.rowAction('Rake', 'Date');
  await app.press(/Next week/);
  await app.rowAction('Rake', 'Delete');
  expect(folder.text('todo.txt')).toBe('Weed\n');
  await app.press('Undo');
  expect(folder.text('todo.txt')).toBe('(Q) Rake @yard due:2030-01-21\nWeed\n');
});

test('a keystroke re-renders no row', async () => {
  await app.openWith('Rake\nWeed\n');
  const rowRenders = jest.spyOn(require('../../src/components/lazyGestures'), 'useGestureParts');
  await app.type('Add a task', 'Prune');
  await app.rowAction('Rake', 'Edit');
  await app.type('Edit task line', 'Rake leaves');
  expect(rowRenders).not.toHaveBeenCalled();
  await app.tick('Weed');
  expect(rowRenders).toHaveBeenCalled();
});

test('a half-typed task and a half-made edit survive a restart', async () => {
  const folder = await app.openWith('Rake\n');
  await app.type('Add a task', 'Prune the');
  await app.rowAction('Rake', 'Edit');
  await app.type('Edit task line', 'Rake leaves');
  await app.launch();
  await app.press('Save');
  expect(folder.text('todo.txt')).toBe('Rake leaves\n');
  expect(app.screen.getByLabelText('Add a task').props.value).toBe('Prune the');
});

test('acceptance 5 and 7: recurrence, from Today', async () => {
  const folder = await app.openWith(
    'Now due:2030-01-14\nLater due:2030-01-21\nWater due:2030-01-10 rec:+1w\n',
  );
  await app.launch({ url: 'plaindue://today' });
  expect(app.titles()).toEqual(['Water', 'Now']);
  await app.tick('Water');
  expect(folder.text('todo.txt')).toMatch(/\n2030-01-14 Water due:2030-01-17 rec:\+1w\n$/);
});

test('acceptance 8: group and filter', async () => {
  await app.openWith('a +House @phone\nb +Work @phone\nc +Yard\n');
  await app.press('View options');
  await app.press('Project', 'radio');
  await app.press('Filter @phone');
  await app.press('Done');
  expect(app.titles().sort()).toEqual(['a', 'b']);
  expect(app.screen.getAllByRole('button', { expanded: true })).toHaveLength(2);
});
