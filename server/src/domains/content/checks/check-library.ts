import type { Fault, Place } from '../fault';
import type { LoadedCatalog } from '../reader';
import { blindGroups, checkBlindGroup } from './blind';
import { checkCoverage } from './coverage';
import { checkDuplicates } from './duplicates';
import { checkItems } from './items';
import { checkModelTalks } from './model-talk';
import { placedItems } from './places';
import { checkSample, gradeSamples } from './samples';
import { covers, type Scope } from './scope';
import { summarise } from './summary';
import { checkBoosterMinutes, checkUnitMinutes } from './timing';
import { checkUnit, completeUnits } from './units';
import { checkWording } from './wording';

export interface LibraryReport {
  faults: Fault[];
  /** The figures, a line each. */
  summary: string[];
}

export function checkLibrary(loaded: LoadedCatalog, scope: Scope): LibraryReport {
  const { catalog } = loaded;
  const inScope = ({ file }: Place): boolean => covers(scope, file);
  const allItems = placedItems(catalog);
  const items = allItems.filter(inScope);
  const units = completeUnits(catalog).filter(inScope);
  const samples = gradeSamples(items);
  const groups = blindGroups(items, scope);

  const fileFaults = [
    ...loaded.faults,
    ...checkCoverage(loaded),
    ...units.flatMap(checkUnit),
    ...units.flatMap(checkUnitMinutes),
    ...catalog.boosters.flatMap(checkBoosterMinutes),
    ...checkItems(items),
    ...checkWording(catalog, items),
    ...checkDuplicates(catalog, allItems, scope),
    ...samples.flatMap(checkSample),
    ...checkModelTalks(items),
  ]
    .filter(inScope)
    .sort((a, b) => a.file.localeCompare(b.file, 'en'));

  return {
    faults: [...fileFaults, ...groups.flatMap(checkBlindGroup)],
    summary: summarise({ items, units, samples, groups }),
  };
}
