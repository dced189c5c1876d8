import {preview} from 'vite';
import {runNodeScript} from './runNodeScript';

/** Builds the production preview and serves it on a free loopback port. */
export async function serveProductionPreview(): Promise<{
  baseUrl: string;
  closeServer(): Promise<void>;
}> {
  // In this process, tsx would add its own helper calls to the code that Vite emits.
  runNodeScript('node_modules/vite/bin/vite.js', [
    'build',
    '--logLevel',
    'warn',
  ]);
  const server = await preview({
    logLevel: 'warn',
    preview: {host: '127.0.0.1', port: 0},
  });
  const baseUrl = server.resolvedUrls?.local[0];
  if (!baseUrl) {
    throw new Error('The preview server has no local URL');
  }
  return {baseUrl, closeServer: () => server.close()};
}
