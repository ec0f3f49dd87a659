import path from 'node:path';

export const repositoryRoot = path.resolve(__dirname, '../..');

const buildDirectory = process.env.E2E_BUILD_DIR ?? path.join(repositoryRoot, 'dev/dist');
export const serverBinaryPath = path.join(buildDirectory, 'amberline-dev');
export const previewDirectory = path.join(buildDirectory, 'preview');
export const backOfficeDirectory = path.join(buildDirectory, 'backoffice');
