import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Every line of its log so far. */
  logLines: string[];
  /** Resolves with its exit code, which is null if the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a server on a free loopback port, with no settings but the ones given, until it is ready. */
export const launchServer = async (
  [command, ...args]: [string, ...string[]],
  settings: Record<string, string> & { PROVIDER_URL: string },
  cwd?: string
): Promise<ServerProcess> => {
  const child = spawn(command, args, {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'close').finally(() => process.off('exit', kill));

  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const entry = JSON.parse(line) as { msg: string; url: string };
      if (entry.msg === 'Ready') resolve(entry.url);
    });
    ended.then(() => reject(new Error('The server did not start.')), reject);
  });

  return {
    url,
    pid: child.pid as number,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await ended;
      return child.exitCode;
    },
  };
};
