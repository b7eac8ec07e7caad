import { spawn } from 'node:child_process';
import { Failure } from './output.mjs';
import { root } from './paths.mjs';

/**
 * @typedef {import('node:child_process').SpawnOptions & {
 *   onOutput?: (text: string) => void,
 *   stopSignal?: NodeJS.Signals,
 * }} Options
 */

const STOP_GRACE_MS = 15_000;

/** @type {Set<() => Promise<void>>} */
const running = new Set();
let stopping = false;

/**
 * Starts a program that shares this terminal, unless `onOutput` takes what it prints.
 * @param {string} program
 * @param {string[]} args
 * @param {Options} [options]
 */
export function launch(program, args, { env, onOutput, stopSignal, ...options } = {}) {
  if (stopping) throw new Failure('Stopped.');
  const child = spawn(program, args, {
    cwd: root,
    stdio: onOutput ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (onOutput) {
    child.stdout?.setEncoding('utf8').on('data', onOutput);
    child.stderr?.setEncoding('utf8').on('data', onOutput);
  }

  /** @type {Promise<number>} */
  const exitCode = new Promise((resolve, reject) => {
    child.once('error', ({ message }) => reject(new Failure(`Cannot run ${program}: ${message}`)));
    child.once(onOutput ? 'close' : 'exit', (code) => resolve(code ?? 1));
  }).finally(() => running.delete(stop));

  async function stop() {
    // Windows has no gentle signal, so a child with a channel is asked by closing that.
    if (child.connected) child.disconnect();
    else child.kill(stopSignal);
    const deadline = setTimeout(() => {
      child.kill('SIGKILL');
      for (const stream of child.stdio) stream?.destroy();
    }, STOP_GRACE_MS);
    await exitCode.finally(() => clearTimeout(deadline));
  }

  running.add(stop);
  return { child, exitCode, stop };
}

/**
 * Runs a program to its end and keeps what it printed.
 * @param {string} program
 * @param {string[]} args
 * @param {Options} [options]
 */
export async function capture(program, args, options = {}) {
  let output = '';
  const code = await launch(program, args, {
    ...options,
    onOutput(text) {
      output += text;
      options.onOutput?.(text);
    },
  }).exitCode;
  return { code, output };
}

/**
 * Runs a program that must succeed, and shows what it printed only if it does not.
 * @param {string} program
 * @param {string[]} args
 * @param {Options} [options]
 */
export async function runQuietly(program, args, options) {
  const { code, output } = await capture(program, args, options);
  if (code !== 0) throw new Failure(output.trim() || `${program} ended with code ${code}.`);
  return output;
}

/** Stops the newest first, so that a database outlives the programs that use it. */
export async function stopChildren() {
  stopping = true;
  for (const stop of [...running].reverse()) await stop();
}
