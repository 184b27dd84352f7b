import { BOOSTER_CATEGORIES } from '@career/rules/content/booster';
import { GENERAL_ROLE_ID } from '@career/rules/content/role';
import { SKILL_IDS } from '@career/rules/content/skill';
import type { Catalog } from '../catalog';
import type { Fault } from '../fault';
import { fileOf, skillLessonIds } from '../layout';
import type { LoadedCatalog } from '../reader';

const MIN_BOOSTERS_PER_CATEGORY = 5;

function absentFiles({ skills, roles, lessons, starters }: Catalog): string[] {
  const hasGeneralRole = roles.some((role) => role.id === GENERAL_ROLE_ID);
  return [
    ...SKILL_IDS.filter((id) => !skills.has(id)).map((id) => fileOf('skills', id)),
    ...(hasGeneralRole ? [] : [fileOf('roles', GENERAL_ROLE_ID)]),
    ...SKILL_IDS.flatMap(skillLessonIds)
      .filter((id) => !lessons.has(id))
      .map((id) => fileOf('lessons', id)),
    ...SKILL_IDS.filter((id) => !starters.has(id)).map((id) => fileOf('starters', id)),
  ];
}

/** Any role can weigh any skill, so every skill needs its file, both units and its starters. */
export function checkCoverage({ catalog, faults }: LoadedCatalog): Fault[] {
  const invalidFiles = new Set(faults.map((fault) => fault.file));
  const missing = absentFiles(catalog)
    .filter((file) => !invalidFiles.has(file))
    .map((file) => ({ file, field: '', message: 'Missing' }));

  const thinCategories = BOOSTER_CATEGORIES.flatMap((category) => {
    const count = catalog.boosters.filter((booster) => booster.category === category).length;
    if (count >= MIN_BOOSTERS_PER_CATEGORY) return [];
    const message = `"${category}" has ${count} boosters and needs ${MIN_BOOSTERS_PER_CATEGORY}`;
    return [{ file: 'boosters', field: 'category', message }];
  });

  return [...missing, ...thinCategories];
}
