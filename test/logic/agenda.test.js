import { parseLines } from '../../src/todotxt/line/taskLine';
import { agendaOf, agendaSections, loadOn } from '../../src/todotxt/views/agenda';

const TODAY = '2030-01-14';
const BY_PRIORITY = { sortKey: 'priority', sortDir: 'asc' };

const agendaFor = (...raws) => agendaOf(parseLines(raws), TODAY);
const shown = (agenda, from, to) =>
  agendaSections(agenda, '2030-01-15', null, { from, to }, BY_PRIORITY).map(
    ({ key, lines }) =>
      `${key} ${lines.map(({ text, standsFor = '' }) => text[0] + standsFor.slice(0, 1)).join(' ')}`,
  );

test('a task shows on its due day and its start day, unless it is done or hidden', () => {
  const agenda = agendaFor(
    'A t:2030-01-16 due:2030-01-18',
    'B due:2030-01-18 h:1',
    'x C due:2030-01-18',
    'D due:2045-06-01',
    'E',
  );
  expect(shown(agenda, TODAY, '2030-01-31')).toEqual(['2030-01-16 As', '2030-01-18 A', '2045-06-01 D']);
});

test('later occurrences are worked out only for the days in view, and end at until:', () => {
  const agenda = agendaFor('A due:2030-01-31 rec:+1m', 'B due:2030-01-15 rec:+1d until:2040-02-28');
  expect(shown(agenda, '2040-02-27', '2040-03-02')).toEqual([
    '2030-01-15 B',
    '2030-01-31 A',
    '2040-02-27 Br',
    '2040-02-28 Br',
    '2040-02-29 Ar',
  ]);
});

test('times come in order within a day', () => {
  const agenda = agendaFor('A due:2030-01-15 rem:18:00', 'B due:2030-01-15 rem:08:00');
  expect(shown(agenda, TODAY, '2030-01-16')).toEqual(['2030-01-15 B A']);
});

test('a day has a dot for each task or occurrence, up to three', () => {
  const agenda = agendaFor('A due:2030-01-15 rec:+2d', ...Array(5).fill('B due:2030-01-18'));
  expect(loadOn(agenda, ['2030-01-15', '2030-01-16', '2030-01-17', '2030-01-18'])).toEqual([1, 0, 1, 3]);
});
