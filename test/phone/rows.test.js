// Swiping and scrolling, which a phone does with other libraries than a browser.
import { app } from '../support/phoneApp';

/** Drags the nth row by each of `moves` in turn, and lets go at `velocityX`. */
function swipe(nth, moves, velocityX = 0) {
  const { GestureDetector, State } = require('react-native-gesture-handler');
  const { handlers } = app.screen.UNSAFE_getAllByType(GestureDetector)[nth].props.gesture;
  return app.after(() => {
    handlers.onStart({ state: State.ACTIVE });
    for (const changeX of moves) handlers.onChange({ changeX });
    handlers.onEnd({ velocityX });
  });
}

const buttons = () =>
  ['Tomorrow', 'Date', 'Delete'].flatMap((name) =>
    app.screen.queryAllByRole('button', { name }).map(() => name),
  );

test('a swipe opens one side of one row, if it goes far or fast enough', async () => {
  const folder = await app.openWith('Rake\nSow\n');
  await swipe(0, [-20, -20]);
  expect(buttons()).toEqual([]);
  await swipe(0, [-20, -20], -600);
  expect(buttons()).toEqual(['Delete']);
  await swipe(1, [60, 60]);
  expect(buttons()).toEqual(['Tomorrow', 'Date']);
  await swipe(1, [-200, -200]);
  expect(buttons()).toEqual([]);

  await swipe(1, [-100]);
  await app.press('Delete');
  await app.tick('Rake');
  expect(folder.text('todo.txt')).toBe('x 2030-01-14 Rake\n');
});

test('selecting closes a swiped row for good', async () => {
  await app.openWith('Rake\n');
  await swipe(0, [-100]);
  expect(buttons()).toEqual(['Delete']);
  await app.press('Select tasks');
  await app.press('Stop selecting');
  expect(buttons()).toEqual([]);
});

test('the list scrolls to a task that is added below the screen', async () => {
  await app.openWith(Array.from({ length: 60 }, (_, number) => `Task ${number}\n`).join(''));
  expect(app.titles()).not.toContain('Task 59');
  await app.enter('Add a task', 'Rake');
  const { scrollTo } = app.screen.UNSAFE_root.findAll(({ instance }) => !!instance?.scrollTo?.mock)[0]
    .instance;
  // The stand-in's rows are 50 high, in a list of 700.
  expect(scrollTo.mock.lastCall[0].y).toBeGreaterThan(61 * 50 - 700);
});
