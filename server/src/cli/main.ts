#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { isUsageError, UsageError } from './usage';

interface Command {
  summary: string;
  /** Lazy, so that a command loads only what it uses. `run` gives the exit code. */
  load: () => Promise<{ run: (args: string[]) => Promise<number> }>;
}

const COMMANDS: Record<string, Command> = {
  serve: {
    summary: 'Serve the API and the web app',
    load: () => import('./serve'),
  },
  analyze: {
    summary: 'Print the gap report and plan for résumé files',
    load: () => import('./analyze'),
  },
  'check-content': {
    summary: 'Check the lesson library and name each fault',
    load: () => import('./check-content'),
  },
  story: {
    summary: "Play learners' histories through the rules",
    load: () => import('./story'),
  },
};

const USAGE_EXIT_CODE = 2;

const HELP = [
  'Usage: career-skills COMMAND [OPTIONS]',
  '',
  ...Object.entries(COMMANDS).map(([name, { summary }]) => `  ${name.padEnd(16)}${summary}`),
  '',
  'Run career-skills COMMAND --help for its options.',
].join('\n');

async function main([name = '', ...args]: string[]): Promise<number> {
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
  if (command) return (await command.load()).run(args);

  const { values } = parseArgs({
    args: [name],
    options: { help: { type: 'boolean', short: 'h' } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(HELP);
    return 0;
  }
  const problem = name ? `Unknown command "${name}"` : 'No command given';
  throw new UsageError(`${problem}. Choose from: ${Object.keys(COMMANDS).join(', ')}.`);
}

// A reader such as `head` may close the pipe early, which is no failure of the command.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  process.exitCode = await main(process.argv.slice(2));
} catch (error) {
  if (!isUsageError(error)) throw error;
  // parseArgs follows its first sentence with advice about "--" that does not apply here.
  const [problem] = error.message.split(/\n| To specify a positional/);
  console.error(`career-skills: ${problem} See --help.`);
  process.exitCode = USAGE_EXIT_CODE;
}
