// Walks through every screen, sheet, and empty and error state, calling `see(name)` at each.
import { AWKWARD, SAMPLE } from '../../dev/sample.mjs';

export async function tour(app, see) {
  const { page, folder } = app;
  const escape = async () => {
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  };
  const seeSheet = async (name, button, ready = page.getByRole('dialog')) => {
    await app.press(button);
    await ready.waitFor();
    await see(name);
    await escape();
  };
  const seeOnce = async (name, text) => {
    await app.text(text).first().waitFor();
    await see(name);
  };
  // With large text on a small screen, few rows are drawn.
  const row = (title) => app.scrollTo(app.box(title)).then(() => title);

  await seeOnce('welcome', 'Create new todo.txt');
  await app.pick(folder, 'Open existing folder');
  await seeOnce('tasks-empty', 'No tasks yet');
  await app.tab('Today');
  await seeOnce('today-empty', 'All clear');
  await app.tab('Archive');
  await seeOnce('archive-empty', 'Nothing archived');
  await app.tab('Upcoming');
  await seeOnce('upcoming-empty', 'Nothing coming up');
  await app.tab('Archive');

  for (const [name, text] of Object.entries(SAMPLE)) folder.put(text, name);
  await seeOnce('archive', 'Submit the expense');
  await app.tab('Today');
  await seeOnce('reminder-offer', 'Get a reminder');
  await app.press('Dismiss');
  await see('today');
  await app.tab('Upcoming');
  await seeOnce('upcoming', 'Tue 15 Jan');
  await app.pressAll(/^Show (month|week)/, 'Sat 19 Jan');
  await see('month');
  await app.tab('Tasks');
  await see('tasks');
  await app.swipe(await row('Book the dentist'), 'left');
  await see('swipe-left');
  await seeSheet('priority', 'Priority');
  await app.swipe(await row('Pay rent'), 'right');
  await see('swipe-right');
  await seeSheet('date', 'Date', app.button('Next month'));

  await app.press('Select tasks');
  for (const title of ['Pay rent', 'Buy stamps', 'Renew passport']) await app.box(await row(title)).click();
  await see('selecting');
  await seeSheet('names', 'Names for selected');
  await app.press('Stop selecting');

  const capture = app.role('textbox', 'Add a task');
  await capture.pressSequentially('(B) Clean gutters due:sat rec:6m +Ho');
  await see('capture');
  await capture.fill('Pay rent every month on the last day');
  await seeOnce('phrase', 'Set due');
  await capture.fill('© Call the vet due: tomorrow');
  await seeOnce('repair', 'Keep as typed');
  await capture.fill('');
  await escape();

  await app.tapRow(await row('Call plumber about the boiler'));
  await see('inline');
  await app.press('Task details');
  await seeOnce('detail', 'In todo.txt');
  await seeSheet('time', /^Reminder/);
  await seeSheet('repeat', /^Repeat/);
  await app.press('Back');

  await (await app.scrollTo(app.role('link', 'launch notes'))).click();
  await seeOnce('link', 'Open this link?');
  await escape();
  await app.press('View options');
  await app.choose('Group by', 'Project');
  await app.press('Filter @phone');
  await see('view-options');
  await escape();
  await see('grouped');
  await app.press('Search');
  await app.role('textbox', 'Search tasks').fill('pri:A-B due:30d');
  await seeOnce('search', 'more without the filters');
  await app.press('Save view');
  await app.role('textbox', 'View name').fill('Calls this month');
  await see('save-view');
  await app.press('Save');
  await app.press('Views and lists');
  await seeOnce('views', 'All tasks');
  await app.press('All tasks');
  await app.press('Filter @phone');
  await app.press('Search');
  await app.role('textbox', 'Search tasks').fill('water');
  await seeOnce('no-matches', 'No matches');
  await app.press('Show everything');
  await app.press('Cancel');
  await app.press('View options');
  await app.choose('Group by', 'None');
  await escape();

  await app.refuseWrites(true);
  await app.tapRow(await row('Book the dentist'));
  await app.enter('Edit task line', '(B) Book the dentist @phone due:2030-01-16');
  await seeOnce('not-saved', 'Not saved:');
  folder.put(`${SAMPLE['todo.txt'].replace('(A) Book', '(C) Book')}Order a smoke alarm +House\n`);
  await app.refuseWrites(false);
  await app.text('Not saved:').waitFor({ state: 'detached' });
  await seeOnce('conflict-banner', 'also changed elsewhere');
  await app.press('View');
  await seeOnce('conflict', 'Use theirs');
  await app.press('Done');
  folder.put('Buy stamps\nSharpen the knives\n', 'todo.sync-conflict-20300114-101500-ABCDEFG.txt');
  await app.text('left a conflict copy').waitFor();
  await app.press('View');
  await seeOnce('conflict-copy', 'New tasks');
  await app.press('Merge');
  await app.text('Merged 1 change').waitFor();

  await page.clock.fastForward(10_000);
  await app.press('Settings');
  await seeOnce('settings', 'Appearance');
  await app.press('Help');
  await seeOnce('help', 'Writing a task');
  await app.press('Back');
  await app.press('Recent changes');
  await (await app.scrollTo(app.button(/^Changed elsewhere.*conflict/))).click();
  await seeOnce('changes', 'Bring back');
  await app.press(/^Earlier versions/);
  await seeOnce('versions', 'Before a merge');
  await app.press(/Before a merge/);
  await seeOnce('version', 'Restore this version');

  folder.put(AWKWARD);
  await app.visit('/');
  await seeOnce('removed-elsewhere', 'Bring back');
  await app.press('Dismiss');
  await see('awkward-text');
  folder.put('Milk\nBirthday cake due:2030-01-14\n', 'shopping.txt');
  await app.press('Settings');
  await app.press('Add a list');
  await seeOnce('add-list', 'New list');
  await app.press('shopping.txt');
  await app.press('Lists');
  await seeOnce('lists', 'Show in Today');
  folder.remove('shopping.txt');
  await seeOnce('missing', 'Locate file');
}
