// Writes public/fonts: each face as WOFF2, split by script, so that a browser fetches only the letters that it needs.
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** By the names in src/theme/fonts.ts. */
const FACES = {
  PlexSans: ['sans', '400'],
  PlexSansMedium: ['sans', '500'],
  PlexSansItalic: ['sans', '500-italic'],
  PlexSansSemiBold: ['sans', '600'],
  PlexSansBold: ['sans', '700'],
  PlexSansBoldItalic: ['sans', '700-italic'],
  PlexMono: ['mono', '400'],
  PlexMonoSemiBold: ['mono', '600'],
};

mkdirSync('public/fonts', { recursive: true });
const rules = Object.entries(FACES).flatMap(([family, [kind, cut]]) => {
  const fileOf = (path) => require.resolve(`@fontsource/ibm-plex-${kind}/${path}`);
  const scripts = readFileSync(fileOf(`${cut}.css`), 'utf8').matchAll(
    /files\/([\w-]+\.woff2)[^}]*unicode-range: ([^;]+)/g,
  );
  return [...scripts].map(([, name, range]) => {
    copyFileSync(fileOf(`files/${name}`), `public/fonts/${name}`);
    return `@font-face{font-family:${family};font-display:swap;src:url(${name});unicode-range:${range}}`;
  });
});
writeFileSync('public/fonts/fonts.css', rules.join('\n'));
