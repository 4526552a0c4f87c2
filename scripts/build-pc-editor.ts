// Bundles pc-editor/ into one HTML document, which the phone app imports and PC Link serves.
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync, type BuildOptions } from 'esbuild';

import { createThemeCss } from './create-theme-css';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/lib/pc-link/editor-page.json');

function bundleToText(options: BuildOptions): string {
  const { outputFiles } = buildSync({
    absWorkingDir: ROOT_DIRECTORY,
    bundle: true,
    minify: true,
    target: ['chrome120', 'firefox128', 'safari17.2'],
    ...options,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Returns the Content-Security-Policy source value that allows an inline element with `text`. */
function getCspHash(text: string): string {
  return `sha256-${createHash('sha256').update(text).digest('base64')}`;
}

const script = bundleToText({ entryPoints: ['pc-editor/main.tsx'], jsx: 'automatic' });
const style = bundleToText({
  stdin: {
    contents: `@import './pc-editor/styles/index.css';\n${createThemeCss()}`,
    resolveDir: ROOT_DIRECTORY,
    loader: 'css',
  },
  loader: { '.ttf': 'dataurl' },
});

const icon = readFileSync(path.join(ROOT_DIRECTORY, 'assets/mark.svg'), 'base64');

const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Daystrand</title>
<link rel="icon" href="data:image/svg+xml;base64,${icon}">
<style>${style}</style>
</head>
<body>
<noscript>Turn on JavaScript to edit your records here.</noscript>
<div id="root"></div>
<script>${script}</script>
</body>
</html>
`;

mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({ html, scriptHash: getCspHash(script), styleHash: getCspHash(style) }),
);
