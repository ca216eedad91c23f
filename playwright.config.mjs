export default {
  fullyParallel: true,
  workers: '100%',
  // A test that passes only at its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  projects: [
    { name: 'app', testDir: 'test/browser' },
    { name: 'tools', testDir: 'test/tools' },
  ],
};
