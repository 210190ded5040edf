import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { preview } from 'vite';

const APP = fileURLToPath(new URL('../app', import.meta.url));
const VITE = fileURLToPath(
  new URL('bin/vite.js', import.meta.resolve('vite/package.json'))
);

/** Builds in a child process, which takes the bundler's memory with it when it ends. */
export const buildPreview = async (
  outDir: string,
  sampleWeather: boolean
): Promise<void> => {
  await promisify(execFile)(
    process.execPath,
    [VITE, 'build', '--outDir', outDir, '--emptyOutDir', '--logLevel', 'error'],
    {
      cwd: APP,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        SAMPLE_WEATHER: sampleWeather ? '1' : '0',
      },
    }
  );
};

export interface PreviewOptions {
  outDir: string;
  serverUrl: string;
  host: string;
  port: number;
  /** On SIGTERM Vite ends the process, and waits only for this. */
  onClose?: () => Promise<void>;
}

export interface RunningPreview {
  url: string;
  close(): Promise<void>;
}

/** Serves a built preview, with `/api` leading to the server. */
export const servePreview = async ({
  outDir,
  serverUrl,
  host,
  port,
  onClose,
}: PreviewOptions): Promise<RunningPreview> => {
  const { resolvedUrls, close } = await preview({
    configFile: false,
    root: outDir,
    logLevel: 'silent',
    build: { outDir },
    plugins: [{ name: 'on-close', closePreviewServer: onClose }],
    preview: {
      host,
      port,
      strictPort: true,
      proxy: {
        '/api/': {
          target: serverUrl,
          rewrite: (path) => path.replace('/api', ''),
        },
      },
    },
  });
  const [url = ''] = [
    ...(resolvedUrls?.local ?? []),
    ...(resolvedUrls?.network ?? []),
  ];
  return { url, close };
};
