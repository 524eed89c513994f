import { build } from 'esbuild';

// Only functions/ is uploaded, so the bundle includes src/domain/ and the packages that it imports.
await build({
  entryPoints: ['src/index.ts'],
  outdir: 'lib',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['firebase-admin', 'firebase-functions'],
  loader: { '.mustache': 'text' },
});

await build({
  entryPoints: ['src/web/public/site.css', 'src/web/public/*.svg'],
  outdir: 'lib/public',
  bundle: true,
  minify: true,
  loader: { '.svg': 'copy', '.woff': 'file', '.woff2': 'file' },
});
