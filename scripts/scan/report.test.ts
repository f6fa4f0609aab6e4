import { formatInexactFiles, formatMemory, formatSpeedup } from './report';

const LABEL = {
  currency: 'THB',
  items: [{ name: 'Soup', lineTotal: 500 }],
  total: 500,
};

function createSample(overrides) {
  return {
    file: 'receipts/exact.jpg',
    label: LABEL,
    result: LABEL,
    ...overrides,
  };
}

function getSpeedupCells(durationsMs: number[], baselineDurationsMs: number[]) {
  const [samples, baselineSamples] = [durationsMs, baselineDurationsMs].map(
    durations => durations.map(durationMs => createSample({ durationMs })),
  );
  const [, all, , other] = formatSpeedup(samples, baselineSamples).split(/ +/);
  return { all, other };
}

test('the speed-up is the ratio of the median durations', () => {
  expect(getSpeedupCells([100, 200, 9000], [400, 500, 600]).all).toBe('2.5×');
});

test('a group without receipts has no speed-up', () => {
  expect(getSpeedupCells([100], [400]).other).toBe('-');
});

test('reports the peak memory halfway and at the end', () => {
  const samples = [400, 450, 460, 470].map(peakMegabytes =>
    createSample({ peakMegabytes }),
  );
  expect(formatMemory(samples)).toContain(
    '450 MB after 2 scans, 470 MB after 4 scans',
  );
});

test('lists only the files with a wrong amount', () => {
  const inexactSample = createSample({
    file: 'receipts/wrong.jpg',
    result: { ...LABEL, total: 600 },
  });
  expect(formatInexactFiles([createSample({}), inexactSample])).toMatch(
    /^Not exact +wrong\.jpg$/,
  );
});
