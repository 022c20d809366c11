import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { SCREENS_BY_ROLE } from './screen-list';

/** Removes the query string and the parameter names: `/ad/[id]?a=b` becomes `/ad/[]`. */
function normalizeRoute(route) {
  return route.replace(/\?.*/, '').replace(/\[\w+\]/g, '[]');
}

function convertFileToRoute(filePath) {
  return `/${filePath.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`;
}

test('the screen list and the route files name the same routes', () => {
  const fileRoutes = readdirSync('apps/mobile/app', { recursive: true })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map(convertFileToRoute);
  const listedRoutes = Object.values(SCREENS_BY_ROLE)
    .flat()
    .map(({ route }) => route);

  expect(new Set(listedRoutes.map(normalizeRoute))).toEqual(new Set(fileRoutes.map(normalizeRoute)));
});
