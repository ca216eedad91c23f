export const NOW = new Date(2030, 0, 10, 9, 30);
export const BEFORE_MIDNIGHT = new Date(2030, 0, 10, 23, 59, 59);
export const MIDNIGHT = new Date(2030, 0, 11);
export const DAYS_RUN_OUT = new Date(2030, 0, 12);

const task = (title, priority, label, overdue = false) => ({
  key: `${title.split(' ')[0]}-0`,
  title,
  priority,
  label,
  overdue,
});

export const TASKS = [
  task('Send the meter reading', '', '3 days ago', true),
  task('Pay rent', 'A', 'Yesterday', true),
  task('Call plumber', 'B', '14:00'),
  task('Take out the recycling', '', 'Today'),
  task('Book the dentist', 'A', ''),
];

export const BUSY = {
  theme: 'cobalt',
  colorMode: 'system',
  days: [
    { day: '2030-01-10', count: 7, overdueCount: 2, tasks: TASKS },
    { day: '2030-01-11', count: 8, overdueCount: 4, tasks: [task('Pay rent', 'A', '2 days ago', true)] },
  ],
};

export const EMPTY = { ...BUSY, days: [{ day: '2030-01-10', count: 0, overdueCount: 0, tasks: [] }] };
export const ON_TIME = {
  ...BUSY,
  days: [{ day: '2030-01-10', count: 1, overdueCount: 0, tasks: [TASKS[2]] }],
};

export const WORDS_TODAY = [
  'Today',
  '7',
  '2 overdue',
  ...TASKS.flatMap(({ title, label }) => [title, label]),
].filter(Boolean);
export const WORDS_TOMORROW = ['Today', '8', '4 overdue', 'Pay rent', '2 days ago'];
