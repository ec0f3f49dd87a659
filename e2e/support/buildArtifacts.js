import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { backOfficeDirectory, previewDirectory, repositoryRoot, serverBinaryPath } from './paths';

const buildCommands = {
  server: ['go', '-C', 'server', 'build', '-o', serverBinaryPath, './dev'],
  preview: [
    'npx',
    'expo',
    'export',
    '--dev',
    '--no-minify',
    '--platform=web',
    `--max-workers=${availableParallelism()}`,
    `--output-dir=${previewDirectory}`,
    'dev',
  ],
  backoffice: [
    'npx',
    'vite',
    'build',
    'backoffice',
    '--emptyOutDir',
    '--outDir',
    backOfficeDirectory,
  ],
};

/** Builds what the tests run. E2E_BUILD lists the artifacts to rebuild; the default is all. */
export default function buildArtifacts() {
  const names = process.env.E2E_BUILD?.split(',').filter(Boolean) ?? Object.keys(buildCommands);
  for (const name of names) {
    const [command, ...commandArguments] = buildCommands[name];
    execFileSync(command, commandArguments, {
      cwd: repositoryRoot,
      // Development bundles keep React's warnings, which fail a test.
      env: { ...process.env, EXPO_OFFLINE: '1', NODE_ENV: 'development' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
}
