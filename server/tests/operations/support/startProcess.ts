import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { onTestFinished, vi } from 'vitest';

const LOG_TIMEOUT_MS = 50_000;

/** Starts Node with only PATH and `environment`, and kills it when the test ends. */
export function startProcess(nodeArguments, environment) {
  const env = { PATH: process.env.PATH, ...environment };
  const child = spawn(process.execPath, nodeArguments, { cwd: tmpdir(), env });
  const lines = [];
  for (const input of [child.stdout, child.stderr]) createInterface({ input }).on('line', (line) => lines.push(line));
  const getOutput = () => lines.join('\n');
  const exit = once(child, 'close').then(([exitCode]) => ({ exitCode, output: getOutput() }));

  function sendSignal(signal) {
    child.kill(signal);
    return exit;
  }
  onTestFinished(() => sendSignal('SIGKILL'));

  return {
    exit,
    sendSignal,
    /** Returns the first log entry that contains `text`. */
    waitForLog: (text) =>
      vi.waitUntil(() => {
        const line = lines.find((candidate) => candidate.includes(text));
        if (!line && child.stdout.closed) throw new Error(`process exited before logging "${text}":\n${getOutput()}`);
        return line && JSON.parse(line);
      }, LOG_TIMEOUT_MS),
  };
}
