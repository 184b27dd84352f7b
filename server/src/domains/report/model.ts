import type { Seniority } from '@career/rules/content/role';
import type { Report } from '@career/rules/report/report';
import { index, integer, json, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, owner } from '../account/model';

export const targetRoles = pgTable(
  'target_roles',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    title: text().notNull(),
    seniority: text().$type<Seniority>().notNull(),
    catalogRoleId: text(),
  },
  (table) => [index('target_roles_user').on(table.userId)],
);

/** Keyed with the user, because a phone chooses the id of a reassessment's report. */
export const reports = pgTable(
  'reports',
  {
    userId: owner(),
    id: uuid().notNull(),
    version: integer().notNull(),
    origin: text().$type<'analysis' | 'reassessment'>().notNull(),
    roleId: uuid().notNull(),
    /** The plan that was built or revised from it. */
    planId: uuid(),
    body: json().$type<Report>().notNull(),
    createdAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    unique('reports_version').on(table.userId, table.version),
  ],
);

export type StoredReport = typeof reports.$inferSelect;
