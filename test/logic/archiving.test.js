import { Desk } from '../support/desk';

const FILES = { 'todo.txt': 'x a\n\nb\nx a\n', 'done.txt': 'x a\n' };
const ARCHIVED = ['b\n', 'x a\nx a\nx a\n'];
const both = ({ folder }) => [folder.text(), folder.text('done.txt')];

test('done.txt is written first, and equal lines archived earlier do not count', async () => {
  const desk = await Desk.with(FILES);
  expect(await desk.archive()).toBe(2);
  expect(desk.folder.writes).toEqual(['done.txt', 'todo.txt']);
  expect(both(desk)).toEqual(ARCHIVED);
});

test('when done.txt fails, todo.txt is byte-identical and later saves go on', async () => {
  const desk = await Desk.with(FILES);
  desk.folder.refusing.add('done.txt');
  await desk.archive();
  expect(desk.reports).toMatchObject([{ error: { fileName: 'done.txt' } }]);
  await desk.writer.save();
  expect(both(desk)).toEqual(Object.values(FILES));
});

test.each([
  ['a retry', (desk) => desk.list.save()],
  ['a restart', (desk) => desk.restart()],
])('when todo.txt fails, %s archives each line once', async (_, recover) => {
  const desk = await Desk.with(FILES);
  desk.folder.refusing.add('todo.txt');
  await desk.archive();
  expect(desk.list.state.getState().status).toMatchObject({
    kind: 'notSaved',
    error: { fileName: 'todo.txt' },
  });
  desk.folder.refusing.clear();
  await recover(desk);
  expect(both(desk)).toEqual(ARCHIVED);
});

describe.each(['done.txt', 'todo.txt'])('a kill while writing %s', (name) => {
  test.each([
    ['absent', () => null],
    ['cut off', (bytes) => bytes.slice(0, 1)],
    ['whole', (bytes) => bytes],
  ])('that leaves it %s is put right at the next start', async (_, leave) => {
    const desk = await Desk.with(FILES);
    await desk.dieWriting(desk.archive, name, leave);
    await desk.restart();
    expect(both(desk)).toEqual(ARCHIVED);
  });
});

test('undoing an archived tick returns the line to todo.txt before it leaves done.txt', async () => {
  const desk = await Desk.with({ 'todo.txt': 'a\nb\n', 'done.txt': 'x a\n' });
  const tick = desk.set(0, 'x a');
  await desk.archive();
  desk.folder.writes = [];
  desk.undo(tick);
  await desk.writer.save();
  expect(desk.folder.writes).toEqual(['todo.txt', 'done.txt']);
  expect(both(desk)).toEqual(['a\nb\n', 'x a\n']);
});
