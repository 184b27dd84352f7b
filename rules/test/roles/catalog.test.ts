import { describe, expect, it } from 'vitest';
import { GENERAL_ROLE_ID, SENIORITIES } from '../../src/content/role';
import { roles } from './shipped';

it('ships at least 28 roles and the general profile', () => {
  expect(roles.map((role) => role.id)).toContain(GENERAL_ROLE_ID);
  expect(roles.length).toBeGreaterThan(28);
});

describe.each(roles)('$title', ({ weights, aliases }) => {
  it('changes both its skills and their weights with seniority', () => {
    SENIORITIES.forEach((lower, index) => {
      for (const higher of SENIORITIES.slice(index + 1)) {
        const [from, to] = [weights[lower], weights[higher]];
        expect(Object.keys(from).sort()).not.toEqual(Object.keys(to).sort());
        const reweighed = Object.keys(from).filter((id) => id in to && from[id] !== to[id]);
        expect(reweighed.length).toBeGreaterThanOrEqual(5);
      }
    });
  });

  it('weighs from 0.2 in steps of 0.05', () => {
    for (const weight of Object.values(weights).flatMap(Object.values)) {
      expect(weight).toBeGreaterThanOrEqual(0.2);
      expect(weight * 20).toBeCloseTo(Math.round(weight * 20));
    }
  });

  it('asks more strategy of a lead than of a junior', () => {
    expect(weights.lead.strategy).toBeGreaterThan(weights.junior.strategy ?? 0);
  });

  it('keeps seniority out of its aliases', () => {
    expect(aliases.join(' ')).not.toMatch(/\b(junior|senior|staff|principal|lead|head|vp)\b/i);
  });
});
