import { runConvergenceScenario } from '../support/sync/runConvergenceScenario';
import { setUpTestAccount } from '../support/sync/setUpTestAccount';

// `npm run bench:convergence` runs 1,000.
const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

const fixture = setUpTestAccount();

test.each(SEEDS)(
  'two devices converge on the model with seed %i',
  async seed => {
    await expect(
      runConvergenceScenario(fixture.server, seed),
    ).resolves.toBeUndefined();
  },
);
