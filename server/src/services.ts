import type { Clock } from './core/clock';
import type { Database } from './core/database/database';
import type { Settings } from './core/settings';
import type { Coach } from './domains/coach/coach';
import type { ContentStore } from './domains/content/store';
import type { PdfReader } from './domains/resume/pdf/pool';

/** What routes are built from. */
export interface Services {
  settings: Settings;
  clock: Clock;
  database: Database;
  content: ContentStore;
  coach: Coach;
  pdfReader: PdfReader;
}
