import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { matchRole, searchRoles } from '../../src/roles/match';
import { roles } from './shipped';

const offered = roles.filter((role) => role.id !== 'general');
const names = offered.flatMap(({ id, title, aliases }) =>
  [title, ...aliases].map((name) => ({ id, name })),
);
const match = (title) => matchRole(title, roles)?.id ?? null;
const search = (query) => searchRoles(query, roles).map((role) => role.id);

const TITLES = {
  'product-manager': [
    'Sr. PM',
    'P.M.',
    'Director of Product',
    'VP, Product',
    'Product Manager, Payments',
    'Product Manager - Machine Learning',
    'Senior Product Manager (Security)',
    'Chief Product Officer',
    'Prodcut Manger',
    'Growth PM',
    'AI Product Manager',
    'Manager, Product',
    'Product Lead',
  ],
  'software-engineer': [
    'backend dev',
    'Software Engineer II',
    'SDE2',
    'Staff Engineer',
    'Sr Java Developer',
    'C# Developer',
    'Full Stack Dev',
    'sofware enginer',
    'Tech Lead',
    'Member of Technical Staff',
    'Software Engineering Intern',
    'Développer',
    'L5 SWE at Acme',
    'Developer, Payments',
  ],
  'engineering-manager': [
    'Head of Engineering',
    'VP Eng',
    'Director, Software Engineering',
    'Manager, Software Engineering',
    'Eng Mgr',
    'Chief Technology Officer',
    'Vice President of Engineering',
  ],
  'site-reliability-engineer': [
    'Senior SRE',
    'Dev Ops Lead',
    'AWS Engineer',
    'Head of Infrastructure',
    'Site Reliability Eng.',
  ],
  'data-analyst': [
    'Marketing Data Analyst',
    'Head of Analytics',
    'Analyst, Data',
    'Jr. BI Analyst',
  ],
  'data-scientist': ['Head of Data Science', 'Data Scientst', 'Principal Data Scientist, Ads'],
  'data-engineer': ['Director of Data Engineering', 'Sr. Analytics Engineer'],
  'machine-learning-engineer': ['Staff ML Engineer', 'AI/ML Engineer', 'Head of AI'],
  'product-designer': [
    'UI/UX Designer',
    'Head of Design',
    'Lead Product Designer',
    'Director of UX',
  ],
  'program-manager': ['Sr. TPM', 'Technical Programme Manager', 'Director of Program Management'],
  'product-marketing-manager': [
    'Senior PMM',
    'Head of Product Marketing',
    'Manager, Product Marketing',
  ],
  'security-engineer': [
    'Cyber Security Analyst',
    'Chief Information Security Officer',
    'Head of Security',
  ],
  'qa-engineer': ['QA Lead', 'Senior Quality Assurance Analyst', 'QA Automation Engineer'],
  'frontend-engineer': ['front end dev', 'Senior React Engineer'],
  'mobile-engineer': ['Sr. iOS Dev', 'Lead React Native Engineer'],
  'software-architect': ['AWS Solutions Architect', 'Principal Enterprise Architect'],
  'ux-researcher': ['Head of User Research', 'Senior UX Researcher'],
  'project-manager': ['Construction Project Manager', 'Certified Scrum Master'],
  'business-analyst': ['Senior Business Analyst (Contract)'],
  'growth-manager': ['Head of Growth', 'Growth Lead', 'VP Growth Marketing'],
  'marketing-manager': [
    'Marketing Director',
    'Chief Marketing Officer',
    'Email Marketing Specialist',
  ],
  'account-executive': ['Enterprise Account Executive', 'VP of Sales', 'Sales Rep'],
  'solutions-engineer': ['Senior Sales Engineer'],
  'customer-success-manager': ['Head of Customer Success', 'Enterprise CSM'],
  'operations-manager': ['Head of Ops', 'Chief of Staff', 'Supply Chain Analyst'],
  'financial-analyst': ['Sr. FP&A Manager', 'Finance Director'],
  'people-partner': ['Head of People', 'Human Resources Director'],
  recruiter: ['Senior Tech Recruiter', 'Head of Talent Acquisition'],
  'management-consultant': ['Associate Consultant', 'Director of Strategy'],
  'technical-writer': ['Senior Tech Writer'],
  'it-manager': ['IT Director', 'System Administrator'],
  'risk-compliance-manager': ['Chief Risk Officer'],
};

const UNRELATED = [
  'Museum Registrar',
  'Civil Engineer',
  'Engineer, Civil',
  'Restaurant Manager',
  'Interior Designer',
  'Nurse',
  'Head Chef',
  'Security Guard',
  'Produce Manager',
  'Mechanical Engineering Manager',
  'Landscape Architect',
  'Real Estate Developer',
  'Air Traffic Controller',
  'Art Director',
  'Flight Engineer',
  'Policy Analyst',
  'Lactation Consultant',
  'Manager',
  'Senior',
  'General knowledge work',
  'constructor',
  '',
  '?!',
];

describe('matchRole', () => {
  it.each(Object.entries(TITLES).flatMap(([id, titles]) => titles.map((title) => [title, id])))(
    'reads "%s" as %s',
    (title, id) => expect(match(title)).toBe(id),
  );

  it.each(UNRELATED)('finds nothing near "%s"', (title) => expect(match(title)).toBeNull());

  it('leads every title and alias to its own role', () => {
    expect(names.filter(({ id, name }) => match(name) !== id)).toEqual([]);
  });

  it('ignores case, rank and grade', () => {
    const rank = fc.constantFrom('Sr. ', 'Junior ', 'Staff ', 'Principal ', 'Lead ');
    const grade = fc.constantFrom('', ' II', ' 3', ' (L5)', ' - Remote');
    fc.assert(
      fc.property(fc.constantFrom(...names), rank, grade, ({ id, name }, before, after) => {
        expect(match(before + name.toUpperCase() + after)).toBe(id);
      }),
    );
  });

  it('takes any text and never gives the general profile', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => match(text) !== 'general'));
  });
});

describe('searchRoles', () => {
  it('lists every offered role by title for an empty query', () => {
    expect(searchRoles(' ', roles).map((role) => role.title)).toEqual(
      offered.map((role) => role.title).sort((a, b) => a.localeCompare(b, 'en')),
    );
  });

  it('puts titles before aliases', () => {
    expect(search('data').slice(0, 3)).toEqual(['data-analyst', 'data-engineer', 'data-scientist']);
    expect(search('data')).toContain('software-architect');
  });

  it.each([
    ['pm', 'product-manager'],
    ['prod man', 'product-manager'],
    ['SRE', 'site-reliability-engineer'],
    ['scru', 'project-manager'],
    ['Sr. PM', 'product-manager'],
  ])('offers for "%s" first %s', (query, id) => expect(search(query)[0]).toBe(id));

  it.each(['general knowledge', 'ngineer x', 'Nurse', '看護師'])(
    'finds nothing for "%s"',
    (query) => expect(search(query)).toEqual([]),
  );
});
