import { createServer } from 'node:http';

import serveStaticFiles from 'serve-handler';

import { startInbox } from '../inbox';
import { ports, previewDirectory } from './environment';

const options = {
  public: previewDirectory,
  rewrites: [{ source: '**', destination: '/index.html' }],
};

void startInbox().then(() =>
  createServer((request, response) => serveStaticFiles(request, response, options)).listen(
    ports.app,
    '127.0.0.1',
  ),
);
