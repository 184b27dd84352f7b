function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Ranks, grades, contract terms and small words: none says what the job is. */
export const IGNORED_WORDS = wordSet(`
  junior jr jnr mid midlevel intermediate senior sr snr staff principal lead distinguished fellow
  associate assistant deputy entry level grade graduate grad new intern internship trainee
  apprentice founding chief global regional interim acting aspiring experienced freelance
  contract contractor remote hybrid i ii iii iv v vi of the a an and in for
`);

/** Ranks that mean "manager of": a Head of Engineering is not an engineer. */
export const HEAD_WORDS = wordSet('head director dir vp svp evp avp leader');

/** Shared by unrelated jobs, so one of them is a match only when it is the whole title. */
export const GENERIC_WORDS = wordSet(`
  engineer designer analyst consultant product operations security growth strategy people talent
  controller tester ai it po em ds ba ae
`);

/** Job words that name a different profession next to one of OTHER_FIELDS. */
export const FIELD_DEPENDENT_WORDS = wordSet(
  'engineer designer architect security quality qa tester product',
);

export const OTHER_FIELDS = wordSet(`
  civil mechanical electrical chemical structural aerospace industrial manufacturing petroleum
  mining marine nuclear biomedical geotechnical environmental hvac construction hardware interior
  fashion landscape floral kitchen furniture garden sound guard produce
`);

/** Names that are spelt several ways, or whose words would mislead one at a time. */
export const PHRASES: readonly (readonly [RegExp, string])[] = [
  [/\b(front|back) end\b/g, '$1end'],
  [/\bfull stack\b/g, 'fullstack'],
  [/\bdev ops\b/g, 'devops'],
  [/\bpre sales\b/g, 'presales'],
  [/\bcyber security\b/g, 'cybersecurity'],
  [/\bmachine learning\b/g, 'ml'],
  [/\bartificial intelligence\b/g, 'ai'],
  [/\buser experience\b/g, 'ux'],
  [/\bquality assurance\b/g, 'qa'],
  [/\bhuman resources?\b/g, 'hr'],
  [/\bfp a\b/g, 'fpa'],
  [/\bvice president\b/g, 'vp'],
  [/\bchief of staff\b/g, 'business operations'],
  [/\b(tech|technical) lead\b|\bmember of (the )?technical staff\b/g, 'software engineer'],
  [/\bmanagement consult/g, 'business consult'],
];

const VARIANTS: Readonly<Record<string, string>> = {
  engineer: 'engineering eng engr developer dev programmer coder',
  manager: 'management mgr mngr mgmt',
  designer: 'design',
  scientist: 'science',
  analyst: 'analysis',
  researcher: 'research',
  recruiter: 'recruiting recruitment',
  consultant: 'consulting',
  writer: 'writing',
  architect: 'architecture',
  administrator: 'admin administration',
  representative: 'rep',
  executive: 'exec',
  operations: 'ops',
  marketing: 'mktg',
  program: 'programme programs programmes',
  product: 'prod products',
  project: 'proj projects',
  infrastructure: 'infra',
  technical: 'tech',
  business: 'biz',
  cloud: 'aws azure gcp',
  software:
    'sw java python ruby rails go golang rust scala php c c# c++ net dotnet node nodejs elixir django laravel unity blockchain salesforce',
  'product manager': 'pm',
  'software engineer': 'swe sde',
};

/** Each abbreviation or other form of a word, and the words that it stands for. */
export const SYNONYMS: ReadonlyMap<string, readonly string[]> = new Map(
  Object.entries(VARIANTS).flatMap(([meaning, variants]) =>
    variants.split(' ').map((variant) => [variant, meaning.split(' ')] as const),
  ),
);
