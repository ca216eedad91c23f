export default {
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  projects: [
    { name: 'app', testDir: 'test/browser' },
    { name: 'tools', testDir: 'test/tools' },
  ],
};
