import { SKILL_IDS, type SkillId } from '@career/rules/content/skill';
import { fileOf } from '../layout';

export type ScopeName = SkillId | 'boosters';

/** The part of the library to report on. No names means all of it. */
export type Scope = readonly ScopeName[];

export function isScopeName(name: string): name is ScopeName {
  return name === 'boosters' || (SKILL_IDS as readonly string[]).includes(name);
}

export function folderOf(name: ScopeName): string {
  return name === 'boosters' ? name : `lessons/${name}`;
}

export function covers(scope: Scope, file: string): boolean {
  return (
    scope.length === 0 ||
    scope.some(
      (name) => `${file}/`.startsWith(`${folderOf(name)}/`) || file === fileOf('starters', name),
    )
  );
}
