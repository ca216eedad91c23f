import { app, describeOnAndroid, describeOnIos, phone } from '../support/phoneApp';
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
  const rowRenders = jest.spyOn(require('../../src/components/list/rowActions'), 'useRowActions');
  await app.type('Add a task', 'Prune');
  await app.rowAction('Rake', 'Edit');
  await app.type('Edit task line', 'Rake leaves');
  expect(rowRenders).not.toHaveBeenCalled();
  await app.tick('Weed');
  expect(rowRenders).toHaveBeenCalled();
});

test('acceptance 5 and 7: recurrence, from Today', async () => {
  const folder = await app.openWith(
    'Now due:2030-01-14\nLater due:2030-01-21\nWater due:2030-01-10 rec:+1w\n',
  );
  await app.press('Today', 'tab');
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

test('the screens run as the React Compiler leaves them', async () => {
  await app.openWith('Rake\n');
  const { CaptureField } = require('../../src/components/editor/CaptureField');
  expect(String(CaptureField)).toMatch(/compilerRuntime\.c\)\(\d+\)/);
  expect(app.screen.UNSAFE_getAllByType(CaptureField)).toHaveLength(1);
});

test('going to the background keeps both drafts as drafts, and so does a kill there', async () => {
  const folder = await app.openWith('Rake\n');
  await app.type('Add a task', 'Prune the');
  await app.rowAction('Rake', 'Edit');
  await app.type('Edit task line', 'Rake leaves');
  await app.leave();
  app.send(app.screen.getByLabelText('Edit task line'), 'blur');
  await app.open();
  expect([app.textIn('Edit task line'), folder.text('todo.txt')]).toEqual(['Rake leaves', 'Rake\n']);

  await app.leave();
  folder.put('todo.txt', '(A) Rake\n');
  await app.launch();
  await app.press('Done');
  expect(folder.text('todo.txt')).toBe('(A) Rake leaves\n');
  expect(app.textIn('Add a task')).toBe('Prune the');
});

test('the year list scrolls inside the date sheet, and the keyboard returns once the sheet has gone', async () => {
  await app.openWith('');
  await app.type('Add a task', 'Rake');
  await app.press('Due date');
  const scrollers = app.screen.UNSAFE_getAllByType('RCTScrollView');
  const yearList = scrollers.findLast(
    (scroller) => scroller.findAllByProps({ accessibilityLabel: '2060' }).length,
  );
  // A virtualised list, which may not stand in a scroller, would pass its `renderItem` on.
  expect([yearList.props.nestedScrollEnabled, yearList.props.renderItem]).toEqual([true, undefined]);

  phone.keyboard.coverFor(phone.isIos ? 0 : 500);
  await app.press(/Next week/);
  expect([app.textIn('Add a task').trim(), phone.keyboard.field()]).toEqual([
    'Rake due:2030-01-21',
    'Add a task',
  ]);
});

test('a large phone on its side keeps the layout of a phone, and a tablet’s pickers avoid the keyboard', async () => {
  await app.openWith('Rake\n');
  const resize = (width, height) =>
    app.after(() =>
      require('react-native').Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }),
    );
  const hasRail = () => !!app.screen.UNSAFE_queryByType(require('../../src/navigation/Rail').Rail);
  await resize(956, 440);
  expect(hasRail()).toBe(false);
  await resize(1180, 820);
  expect(hasRail()).toBe(true);
  await app.rowAction('Rake', 'Priority');
  const { RisingSheet } = require('../../src/components/pickers/RisingSheet');
  expect(app.screen.UNSAFE_queryAllByType(RisingSheet)).toHaveLength(1);
});

test('a screen that throws gives way to one that exports, reloads and discards drafts', async () => {
  const EDITOR = '../../src/components/editor/GrowingField';
  jest.doMock(EDITOR, () => ({
    GrowingField(props) {
      if (props.value === 'Secret plan') throw new Error(`Cannot draw ${props.value}`);
      return jest.requireActual(EDITOR).GrowingField(props);
    },
  }));
  // React reports each error that a boundary catches.
  await console.error.withImplementation(
    () => {},
    async () => {
      await app.openWith('Rake\n');
      await app.fire(app.screen.getByLabelText('Add a task'), 'changeText', 'Secret plan');
      await app.press('Reload');
    },
  );
  jest.dontMock(EDITOR);
  expect(console.error).toHaveBeenCalledTimes(2);
  console.error.mockClear();

  await app.press('Export todo.txt');
  await app.press('Share the error log');
  const [file, log] = phone.shared();
  expect(file.text).toBe('Rake\n');
  expect(log.text).toMatch(/drawing a screen: Error/);
  expect(log.text).not.toMatch(/Secret/);
  await app.press('Discard drafts');
  expect([app.titles(), app.textIn('Add a task')]).toEqual([['Rake'], '']);
});

describeOnIos('on iOS', () => {
  test('an autocorrection that lands after Return is saved, and leaves nothing in the field', async () => {
    const folder = await app.openWith('');
    await app.type('Add a task', 'Buy mlik');
    const field = app.screen.getByLabelText('Add a task');
    await app.after(() => app.send(field, 'submitEditing'), 10);
    await app.fire(field, 'changeText', 'Buy milk');
    expect([folder.text('todo.txt'), app.textIn('Add a task')]).toEqual(['2030-01-14 Buy milk\n', '']);
  });
});

describeOnAndroid('on Android', () => {
  test('Back closes the sheet, then the search, then the editor, and only then leaves the tab', async () => {
    const folder = await app.openWith('Rake due:2030-01-14\n');
    await app.press('Today', 'tab');
    await app.press('Search');
    await app.type('Search tasks', 'rake');
    await app.rowAction('Rake', 'Edit');
    await app.type('Edit task line', 'Rake leaves due:2030-01-14');
    await app.press('Repeat');

    const stillOpen = () =>
      ['Close', 'Search tasks', 'Edit task line'].filter((label) => app.screen.queryByLabelText(label));
    expect(stillOpen()).toHaveLength(3);
    for (const rest of [['Search tasks', 'Edit task line'], ['Edit task line'], []]) {
      await app.pressBack();
      expect([stillOpen(), app.isOnTab('Today')]).toEqual([rest, true]);
    }
    expect(folder.text('todo.txt')).toBe('Rake leaves due:2030-01-14\n');
    await app.pressBack();
    expect(app.isOnTab('Tasks')).toBe(true);
  });
});
