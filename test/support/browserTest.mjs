import { test as base, expect } from '@playwright/test';
import { BrowserApp } from './browserApp.mjs';

/** `launch` starts the app for one test, which fails if the page throws. */
export const test = base.extend({
  launch: async ({}, provide) => {
    const apps = [];
    await provide(async (...setUp) => apps[apps.push(await BrowserApp.launch(...setUp)) - 1]);
    for (const app of apps) await app.close();
    expect(apps.flatMap(({ errors }) => errors)).toEqual([]);
  },
});

/** A file of `count` tasks, from Task 0. */
export const numbered = (count, ending = () => '') =>
  Array.from({ length: count }, (_, index) => `Task ${index}${ending(index)}\n`).join('');

export const expectFile = (folder, name) => expect.poll(() => folder.text(name));
export const expectTitles = (app) => expect.poll(() => app.titles());

export async function exported(app, button) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press(button)]);
  return [
    download.suggestedFilename(),
    Buffer.concat(await (await download.createReadStream()).toArray()).toString(),
  ];
}

export { expect };
