import { bundleForHermes, compileForHermes, runOnHermes } from '../../scripts/hermes/runOnHermes';
import { runCoreJob } from './runCoreJob';

let actual;
let expected;

beforeAll(async () => {
  actual = runOnHermes(compileForHermes(bundleForHermes('test/hermes/entry.ts')));
  expected = await runCoreJob();
});

it.each(['csv', 'pdf'])('imports a %s statement on Hermes', (format) => {
  expect(actual.formats).toContain(format);
});

it('stores the same rows on Hermes as on Node', () => {
  expect(actual.rows).toEqual(expected.rows);
});

it('gives the same answers on Hermes as on Node', () => {
  expect(actual.answers).toEqual(expected.answers);
});
