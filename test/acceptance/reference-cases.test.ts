import { formatFixed } from '../../src/utils/format-number';
import { formatRate } from '../../src/utils/format-rate';
import { formatSpan } from '../../src/utils/format-result';
import { enterPart, enterStack, pressControl, selectOption } from '../screens/actions';
import { expectTexts, getButton, getImage } from '../screens/queries';
import { PATHS } from '../screens/records';
import { renderApp, renderStack } from '../screens/render-app';
import { REFERENCE_CASES } from '../support/reference-data';

const cases = REFERENCE_CASES.filter(({ kind }) => ['oneSided', 'sensitivity'].includes(kind));
const typedCases = cases.filter(({ id }) => /oneSided-[02]|sensitivity-1/.test(id));

function expectAnalysis({ stack: { decimals }, analysis }) {
  expectTexts(
    formatFixed(analysis.nominalGap, decimals),
    formatFixed(analysis.meanGap, decimals),
    formatSpan({ min: analysis.wcMin, max: analysis.wcMax }, decimals),
    formatSpan({ min: analysis.rssMin, max: analysis.rssMax }, decimals),
  );
  expect(getImage(`Worst case ${analysis.wcPass ? 'passes' : 'fails'}`)).toBeOnTheScreen();
  expect(getImage(`RSS ${analysis.rssPass ? 'passes' : 'fails'}`)).toBeOnTheScreen();
}

describe.each(cases)('reference case $id', (referenceCase) => {
  const { stack, parts, rejectRate, allocation } = referenceCase;

  it('shows its spans, verdicts and reject rate on the Loop screen', async () => {
    await renderStack(PATHS.loop, { ...stack, parts });

    expectAnalysis(referenceCase);
    expectTexts(formatRate(rejectRate.belowPpm + rejectRate.abovePpm));
  });

  it('gets its equal RSS allocation, or a disabled Apply if it has none', async () => {
    const app = await renderStack(PATHS.allocation, { ...stack, parts });
    await selectOption('RSS');
    const isApplyDisabled = getButton('Apply').props.accessibilityState.disabled;

    await pressControl('Apply');

    const openParts = (await app.readRecord()).parts.filter(({ locked }) => !locked);
    const halves = isApplyDisabled ? null : openParts.map(({ plusTol }) => plusTol);
    expect(halves).toEqual(allocation.rss.equal);
  });
});

it.each(typedCases)('reference case $id gives its result when typed', async (referenceCase) => {
  await renderApp();

  await enterStack(referenceCase.stack);
  for (const part of referenceCase.parts) await enterPart(part);

  expectAnalysis(referenceCase);
});
