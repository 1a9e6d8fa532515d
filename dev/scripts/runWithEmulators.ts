// Usage: runWithEmulators.ts "<shell command>" [arguments appended to the command]
import { quote } from 'shell-quote';

import { runWithEmulators } from './emulators';

const [command, ...commandArguments] = process.argv.slice(2);

void runWithEmulators(`${command} ${quote(commandArguments)}`).then(process.exit);
