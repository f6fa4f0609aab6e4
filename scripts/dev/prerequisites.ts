import { createServer } from 'node:net';
import which from 'which';

const INSTALLATION_HINTS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  java: 'Install Java 17 or later, which the Firestore emulator needs.',
};

export function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

/** Throws one error that names each missing program and each port that is in use. */
export async function checkPrerequisites(
  portByServer: Record<string, number>,
): Promise<void> {
  const problems = Object.entries(INSTALLATION_HINTS)
    .filter(([program]) => which.sync(program, { nothrow: true }) === null)
    .map(([program, hint]) => `"${program}" is not on PATH. ${hint}`);
  for (const [server, port] of Object.entries(portByServer)) {
    if (!(await isPortFree(port))) {
      problems.push(
        `Port ${port} (${server}) is in use. Stop the other "npm run dev", "npm test" or server.`,
      );
    }
  }
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}
