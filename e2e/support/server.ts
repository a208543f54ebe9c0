import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const BACKEND_DIRECTORY = path.resolve(__dirname, '../../backend');
const HEALTH_POLL_INTERVAL_MS = 250;

type Mail = { recipient: string; subject: string; body: string };

type ServerProcess = { getOutput: () => string; stop: () => Promise<void> };

export type ApiServer = ServerProcess & {
  port: number;
  url: string;
  /** Advances the server's clock and runs the jobs that are due. The offset lasts for the rest of the worker. */
  advanceClock: (seconds: number) => Promise<void>;
  /** Returns the mail sent to `recipient`, oldest first. */
  getMails: (recipient: string) => Promise<Mail[]>;
};

function createDatabaseUrl(port: number): string {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///lipat_dev');
  databaseUrl.pathname = `/lipat_e2e_${port}`;
  return databaseUrl.toString();
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function spawnServer(port: number, url: string): Promise<ServerProcess> {
  const serverProcess = spawn('poetry', ['run', 'python', '-m', 'dev', 'serve', '--reset'], {
    cwd: BACKEND_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(port),
      DATABASE_URL: createDatabaseUrl(port),
      PYTHONUNBUFFERED: '1',
    },
  });
  const exited = once(serverProcess, 'exit');
  process.once('exit', () => serverProcess.kill());
  let output = '';
  serverProcess.stdout.on('data', (chunk) => (output += chunk));
  serverProcess.stderr.on('data', (chunk) => (output += chunk));

  while (!(await isHealthy(url))) {
    if (serverProcess.exitCode !== null)
      throw new Error(`The API exited with code ${serverProcess.exitCode}:\n${output}`);
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  return {
    getOutput: () => output,
    async stop() {
      serverProcess.kill();
      await exited;
    },
  };
}

/** Starts the dev API on `port` with a freshly seeded database. Outside CI, reuses a server that answers there. */
export async function startApiServer(port: number): Promise<ApiServer> {
  const url = `http://127.0.0.1:${port}`;
  const isRunning = await isHealthy(url);
  if (isRunning && process.env.CI) throw new Error(`Port ${port} is in use. Stop that server or set E2E_API_PORT.`);
  const serverProcess = isRunning ? { getOutput: () => '', stop: async () => {} } : await spawnServer(port, url);

  return {
    ...serverProcess,
    port,
    url,
    async advanceClock(seconds) {
      const response = await fetch(`${url}/dev/clock/advance`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ seconds }),
      });
      if (!response.ok) throw new Error(`POST /dev/clock/advance returned ${response.status}`);
    },
    async getMails(recipient) {
      const mails: Mail[] = await (await fetch(`${url}/dev/mails`)).json();
      return mails.filter((mail) => mail.recipient === recipient);
    },
  };
}
