// Exports both phone bundles, compiled by Hermes wherever its compiler runs.
import { execSync } from 'node:child_process';

// On Linux, React Native ships the compiler for x86-64 only.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';
if (!canCompile)
  console.warn(`Hermes has no compiler for Linux on ${process.arch}: the bundles stay JavaScript.`);

const command = 'npx expo export --platform ios --platform android --output-dir .expo/bundles';
execSync(canCompile ? command : `${command} --no-bytecode`, { stdio: 'inherit' });
