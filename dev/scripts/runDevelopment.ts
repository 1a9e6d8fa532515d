// Usage: npm run dev [-- --lan]
import { parseArgs } from 'node:util';

import { runWithEmulators } from './emulators';

const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });

void runWithEmulators(
  `tsx dev/scripts/serveDevelopment.ts ${values.lan ? 'lan' : 'localhost'}`,
  values.lan ? '0.0.0.0' : '127.0.0.1',
).then(process.exit);
