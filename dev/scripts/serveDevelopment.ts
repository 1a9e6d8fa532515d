// Runs inside the emulators: seeds the demo data, then serves the dev entry until Ctrl-C.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startInbox } from '../inbox';
import { seedDemoData } from '../seed/seedDemoData';
import { TEST_PASSWORD, testLogins } from '../testLogins';
import { ports, repositoryRoot } from './environment';

async function serveDevelopment(expoHost: string): Promise<void> {
  await startInbox();
  await seedDemoData();
  console.log(`\nTwofold: http://localhost:${ports.app}`);
  console.log(`Mail inbox: http://127.0.0.1:${ports.inbox}`);
  console.log(`Test logins (password "${TEST_PASSWORD}"):`);
  for (const { email, description } of Object.values(testLogins)) {
    console.log(`  ${email.padEnd(20)} ${description}`);
  }
  const expo = spawn('expo', ['start', 'dev', '--port', `${ports.app}`, '--host', expoHost], {
    cwd: repositoryRoot,
    stdio: 'inherit',
  });
  const [exitCode] = await once(expo, 'exit');
  process.exit(exitCode ?? 0);
}

void serveDevelopment(process.argv[2] ?? 'localhost');
