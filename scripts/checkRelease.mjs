// Builds the phone bundles, the back office and the server, and fails if one contains development code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist';
const BINARY_PATH = path.resolve('server/bin/amberline');
const DEV_GO_PACKAGES = /amberline\/server\/dev|miniredis|gofakes3|gin-contrib\/cors|pgtestdb/;
const testLogins = JSON.parse(readFileSync('dev/testLogins.json', 'utf8'));

function runCommand(command, commandArguments, env) {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function listFiles(directory, extension) {
  const names = readdirSync(directory).filter((name) => name.endsWith(extension));
  assert.ok(names.length > 0, `${directory} has no ${extension} file`);
  return names.map((name) => path.join(directory, name));
}

function assertNoTestLogin(filePath) {
  const content = readFileSync(filePath);
  for (const value of [testLogins.dispatcher.password, testLogins.driver.name]) {
    assert.ok(!content.includes(value), `${filePath} contains the test login value "${value}"`);
  }
}

function checkPhoneBundles() {
  // Hermes bytecode is left to the native build: its compiler is not available on every CPU.
  const options = ['-p', 'android', '-p', 'ios', '--source-maps', '--no-bytecode'];
  options.push('--max-workers', String(availableParallelism()));
  runCommand('npx', ['expo', 'export', ...options, '--output-dir', BUNDLE_DIRECTORY], {
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_API_URL: 'https://amberline.example.com',
  });

  for (const platform of ['android', 'ios']) {
    const directory = path.join(BUNDLE_DIRECTORY, '_expo/static/js', platform);
    const sources = listFiles(directory, '.map').flatMap(
      (mapPath) => JSON.parse(readFileSync(mapPath)).sources,
    );
    assert.ok(sources.includes('/index.js'), `the ${platform} bundle does not contain index.js`);
    const devSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));
    assert.deepEqual(devSources, [], `the ${platform} bundle contains development code`);
    listFiles(directory, '.js').forEach(assertNoTestLogin);
    console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
  }
}

function checkBackOffice() {
  runCommand('npm', ['run', 'build', '--workspace', 'backoffice']);
  listFiles('backoffice/dist/assets', '.js').forEach(assertNoTestLogin);
  console.log('The back office contains no test login.');
}

function checkServer() {
  runCommand('go', ['-C', 'server', 'build', '-o', BINARY_PATH, './cmd/amberline']);
  const packages = runCommand('go', ['-C', 'server', 'list', '-deps', './cmd/amberline']);
  assert.doesNotMatch(packages, DEV_GO_PACKAGES);
  assertNoTestLogin(BINARY_PATH);
  console.log('The server binary contains no development package.');
}

checkPhoneBundles();
checkBackOffice();
checkServer();
