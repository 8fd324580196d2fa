import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Hands a script its arguments, and shows a failure as its message alone. */
export function runScript(main: (args: string[]) => Promise<void>) {
  main(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

/** Runs a command to its end, out of Ctrl+C's reach, and gives what it printed. */
export async function outputOf(command: string, args: string[]): Promise<string> {
  const child = spawn(command, args, { detached: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const [output, errors, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  if (status !== 0) throw new Error(`\`${[command, ...args].join(' ')}\` failed:\n${output}${errors}`);
  return output;
}

/**
 * From this call on, Ctrl+C or a kill ends the command and not this process, which can then stop what it
 * started. Returns the function that runs the command and gives its exit status.
 */
export function foregroundRunner() {
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => interruption.abort());

  return async (command: string, args: string[], env: Record<string, string> = {}): Promise<number> => {
    if (interruption.signal.aborted) return 1;
    const child = spawn(command, args, {
      env: { ...process.env, ...env },
      stdio: 'inherit',
      shell: process.platform === 'win32',
    });
    interruption.signal.addEventListener('abort', () => child.kill());
    const [status] = await once(child, 'exit');
    return status ?? 1;
  };
}
