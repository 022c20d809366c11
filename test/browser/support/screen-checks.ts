import AxeBuilder from '@axe-core/playwright';
import { catalog } from '@cheerline/shared/copy/catalog';

const RAW_COPY_PATTERN = new RegExp(`\\b(${Object.keys(catalog).join('|')})\\.[a-z]\\w+|\\{\\{`, 'gi');
const ERROR_STATE_KEYS = ['common.loadFailedTitle', 'common.refreshFailed', 'common.crashTitle'];

async function findAxeViolations(page) {
  // Legacy mode runs in the page itself, instead of opening a second page for every analysis.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html}`);
}

/** Finds text that extends past the viewport's edges or past its own box, unless an ellipsis ends it. */
function findOverflowingText(page) {
  return page.locator('[dir="auto"]:not(input):visible').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
        const isWiderThanBox = element.scrollWidth > element.clientWidth + 1;
        return left < 0 || right > innerWidth || (isWiderThanBox && !hasEllipsis);
      })
      .map((element) => `horizontal overflow: ${element.textContent}`),
  );
}

/** Returns one description for each defect of the screen that `page` shows. */
export async function findScreenDefects(page, { t }) {
  const visibleText = await page.locator('body').innerText();
  return [
    ...(visibleText.match(RAW_COPY_PATTERN) ?? []).map((text) => `raw copy: ${text}`),
    ...ERROR_STATE_KEYS.filter((key) => visibleText.includes(t(key))).map((key) => `error state: ${key}`),
    ...(await findOverflowingText(page)),
    ...(await findAxeViolations(page)),
  ];
}
