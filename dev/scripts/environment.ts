import path from 'node:path';

import { DEFAULT_APP_PORT, getPorts } from '../project';

export const repositoryRoot = path.resolve(__dirname, '../..');
export const previewDirectory = path.join(repositoryRoot, 'dev/build');
export const ports = getPorts(Number(process.env.TWOFOLD_PORT ?? DEFAULT_APP_PORT));

export const toolEnvironment = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Stops Google's SDKs from probing the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};
