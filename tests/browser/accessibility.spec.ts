import AxeBuilder from '@axe-core/playwright';
import {APP_STATES, reachState} from './states';
import {expect, test} from './support/test';

for (const [name, state] of Object.entries(APP_STATES)) {
  test.describe(name, () => {
    test.use({expectedError: state.expectedError ?? null});

    test('has no serious or critical axe finding', async ({app, page}) => {
      await reachState(app, state);

      const {violations} = await new AxeBuilder({page}).analyze();

      const findings = violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
      expect(findings).toEqual([]);
    });
  });
}
