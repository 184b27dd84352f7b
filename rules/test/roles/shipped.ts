import { readdirSync, readFileSync } from 'node:fs';
import { roleSchema } from '../../src/content/role';

const directory = new URL('../../../content/roles/', import.meta.url);

export const roles = readdirSync(directory).map((file) =>
  roleSchema.parse(JSON.parse(readFileSync(new URL(file, directory), 'utf8'))),
);
