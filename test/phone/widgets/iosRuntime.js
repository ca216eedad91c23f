// The JavaScript runtime that expo-widgets builds for the widget extension, run outside the app as on a phone.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

function buildBundle() {
  const script = path.join(
    path.dirname(require.resolve('expo-widgets/package.json')),
    'scripts/build-bundle.mjs',
  );
  const folder = mkdtempSync(path.join(tmpdir(), 'plaindue-widget-'));
  const output = path.join(folder, 'runtime.js');
  try {
    execFileSync(process.execPath, [script, path.resolve(__dirname, '../../..'), '--bundle-output', output], {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
    return readFileSync(output, 'utf8');
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export function startRuntime() {
  const context = createContext({});
  runInContext(buildBundle(), context);
  return (layout, props, environment) => {
    context.__expoWidgetLayout = runInContext(`(${layout})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
