import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import firebaseConfig from '../../firebase.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const directory = mkdtempSync(path.join(tmpdir(), 'salueng-lock-'));

afterAll(() => rmSync(directory, { recursive: true }));

function listLockedPackages(lockPath) {
  const { packages } = JSON.parse(
    readFileSync(path.join(directory, lockPath), 'utf8'),
  );
  return Object.keys(packages)
    .filter(location => location !== '')
    .map(location => `${location}@${packages[location].version}`);
}

test('a deployment pins every dependency to its version in the root lock file', () => {
  for (const file of [
    'package.json',
    'package-lock.json',
    'functions/package.json',
  ]) {
    cpSync(path.join(PROJECT_DIRECTORY, file), path.join(directory, file));
  }
  const lockCommands = firebaseConfig.functions.predeploy.filter(command =>
    command.includes('package-lock'),
  );

  execSync(lockCommands.join(' && '), { cwd: directory, stdio: 'pipe' });

  const deployedPackages = listLockedPackages('functions/package-lock.json');
  expect(deployedPackages.join()).toContain('node_modules/express@');
  expect(listLockedPackages('package-lock.json')).toEqual(
    expect.arrayContaining(deployedPackages),
  );
});
