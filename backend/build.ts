import { build } from 'esbuild';
import manifest from './package.json';

// The contract is TypeScript source, so it is bundled. Other dependencies load from node_modules.
await build({
  entryPoints: ['src/server.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter(name => name !== '@solapa/contract'),
});
