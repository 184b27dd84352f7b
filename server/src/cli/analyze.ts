import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { roleInputSchema } from '@career/rules/api/requests';
import { GENERAL_ROLE_ID, SENIORITIES } from '@career/rules/content/role';
import { RESUME_LIMITS, ResumeFileError } from '@career/rules/files/problem';
import { layOutWeek } from '@career/rules/plan/layout';
import { outlineWeeks, WHOLE_PLAN } from '@career/rules/plan/outline';
import { allSkills, assess, chooseProfile } from '@career/rules/report/assess';
import { type LocalDate, momentAt } from '@career/rules/time/date';
import * as z from 'zod/mini';
import { findByRules } from '../domains/coach/findings';
import type { Catalog } from '../domains/content/catalog';
import { describeFault } from '../domains/content/fault';
import { DEFAULT_CONTENT_DIR } from '../domains/content/location';
import { loadCatalog } from '../domains/content/reader';
import { PdfReader } from '../domains/resume/pdf/pool';
import { readResumeFile } from '../domains/resume/read-file';
import { type Analysis, toJsonLine, toReadable } from './analyze-output';
import { UsageError } from './usage';

const HELP = `Usage: career-skills analyze FILE... --role TITLE --seniority LEVEL [OPTIONS]

Prints the gap report and the plan that the app would give each résumé. It stores nothing.
Files are PDF, DOCX or UTF-8 .txt. It exits 1 if one could not be read.

  --role TITLE        The target role, in any words
  --seniority LEVEL   ${SENIORITIES.join(', ')}
  --today DATE        The date to count from, as YYYY-MM-DD (default: today)
  --all-skills        Also list the skills outside the role, at weight 0
  --json              Print one line of JSON for each file

CONTENT_DIR names another content store.`;

const OPTIONS = {
  role: { type: 'string' },
  seniority: { type: 'string' },
  today: { type: 'string' },
  'all-skills': { type: 'boolean' },
  json: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

/** A path that gives no bytes to read. */
class PathError extends Error {
  readonly code = 'no_file';
}

async function readBytes(file: string): Promise<Uint8Array> {
  const unreadable = ({ code }: NodeJS.ErrnoException): never => {
    throw new PathError(
      code === 'ENOENT' ? 'There is no such file.' : `It cannot be read (${code}).`,
    );
  };
  const stats = await stat(file).catch(unreadable);
  if (!stats.isFile()) throw new PathError('That is not a file.');
  if (stats.size > RESUME_LIMITS.maxBytes) throw new ResumeFileError('file_too_large');
  return readFile(file).catch(unreadable);
}

function checkDate(given: string | undefined): LocalDate {
  if (given === undefined) return momentAt(Date.now(), -new Date().getTimezoneOffset()).date;
  if (z.iso.date().safeParse(given).success && given < '9999') return given;
  throw new UsageError('--today must be a date such as 2027-03-01.');
}

/** Lessons are read only for their titles, which JSON does not have. */
async function loadContent(withLessons: boolean): Promise<Catalog> {
  const dir = process.env.CONTENT_DIR || DEFAULT_CONTENT_DIR;
  const { catalog, faults } = await loadCatalog(
    dir,
    withLessons ? ['skills', 'roles', 'lessons'] : ['skills', 'roles'],
  );
  if (catalog.skills.size === 0 || !catalog.roles.some((role) => role.id === GENERAL_ROLE_ID)) {
    throw new UsageError(`"${dir}" is not a content store with skills and the general role.`);
  }
  for (const fault of faults) console.error(`career-skills: left out ${describeFault(fault)}`);
  return catalog;
}

export async function run(args: string[]): Promise<number> {
  const { values, positionals: files } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
  });
  if (values.help) {
    console.log(HELP);
    return 0;
  }
  if (files.length === 0) throw new UsageError('Name at least one résumé file.');
  const target = roleInputSchema.safeParse({
    title: values.role ?? '',
    seniority: values.seniority,
  });
  if (!target.success) {
    const [issue] = target.error.issues;
    throw new UsageError(
      issue?.path[0] === 'title'
        ? `--role: ${issue.message}`
        : `--seniority must be one of ${SENIORITIES.join(', ')}.`,
    );
  }
  const today = checkDate(values.today);
  // Started first, so that it loads while the content does.
  const pdfReader = new PdfReader({
    processes: 1,
    warm: files.some((file) => /\.pdf$/i.test(file)),
  });
  try {
    const catalog = await loadContent(!values.json);
    const { role, weights } = chooseProfile(
      target.data.title,
      target.data.seniority,
      catalog.roles,
    );

    const analyze = async (file: string): Promise<Analysis> => {
      const { text } = await readResumeFile(await readBytes(file), file, pdfReader);
      const assessment = assess(findByRules(text, today, catalog), weights);
      const weeks = outlineWeeks(assessment, WHOLE_PLAN).map((week) => layOutWeek(week, today));
      const skills = values['all-skills'] ? allSkills(assessment) : assessment.skills;
      return { file, text, role, assessment, skills, weeks };
    };

    let failures = 0;
    for (const file of files) {
      try {
        const analysis = await analyze(file);
        console.log(values.json ? toJsonLine(analysis) : toReadable(analysis, catalog));
      } catch (error) {
        if (!(error instanceof ResumeFileError || error instanceof PathError)) throw error;
        const { code, message } = error;
        failures += 1;
        if (values.json) console.log(JSON.stringify({ file, error: { code, message } }));
        else console.error(`career-skills: ${file}: ${message}`);
      }
    }
    return failures > 0 ? 1 : 0;
  } finally {
    await pdfReader.close();
  }
}
