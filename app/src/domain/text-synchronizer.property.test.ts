import * as fc from 'fast-check';

import { createTestSynchronizer } from '../../../test/support/domain/test-synchronizer';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';

// A small alphabet makes common prefixes likely. The two emoji share their high surrogate.
const texts = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '😀', '😁'), maxLength: 6 });

const edits = fc.oneof(
  fc.record({ method: fc.constant('setText'), argument: texts }),
  fc.constantFrom(
    { method: 'deleteLastCharacter' },
    { method: 'clearText' },
    { method: 'resendText' },
    { method: 'submitKey', argument: 'Enter' },
  ),
);

/** Interleaves edits and responses, so that a response may be delayed by any number of edits. */
function generateSteps(outcomes) {
  const responses = fc.record({ outcome: fc.constantFrom(...outcomes) });
  return fc.array(fc.oneof(edits, responses), { maxLength: 40, size: 'max' });
}

async function runSteps(steps) {
  const context = createTestSynchronizer();
  for (const { method, argument, outcome } of steps) {
    if (outcome) await context.player.settleRequest(outcome);
    else context.synchronizer[method](argument);
  }
  await context.player.acceptAllRequests();
  return context;
}

test("any burst of edits leaves the player's text equal to the last edit", async () => {
  const property = fc.asyncProperty(fc.array(texts, { minLength: 1 }), async (values) => {
    const { player } = await runSteps(values.map((argument) => ({ method: 'setText', argument })));

    expect(player.getText()).toBe(values.at(-1));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test("any edits under any response delays leave the player's text equal to the field", async () => {
  const property = fc.asyncProperty(generateSteps(['accepted']), async (steps) => {
    const { player, getField } = await runSteps(steps);

    expect(getField()).toEqual({ text: player.getText(), hasFailed: false });
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test("Resend after any edits and failures leaves the player's text equal to the field", async () => {
  const outcomes = ['accepted', 'accepted', 'accepted', 'request-lost', 'response-lost'];
  const property = fc.asyncProperty(generateSteps(outcomes), async (steps) => {
    const { synchronizer, player, getField } = await runSteps(steps);
    const expectedText = getField().text;

    synchronizer.resendText();
    await player.acceptAllRequests();

    expect(player.getText()).toBe(expectedText);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
