import { fireEvent, screen } from '@testing-library/react-native';
import { nat, noBias, sample } from 'fast-check';

import { advanceTime, runUntilIdle } from '../../support/app/app-time';
import { changeText, pressButton } from '../../support/app/controls';
import { openFeature, openKeyboard } from '../../support/app/feature-screens';
import { performSwipe, performSwipeAndHold } from '../../support/app/gestures';

async function typeCharacters(field, text, intervalMs) {
  for (const character of text) {
    await changeText(field, field.props.value + character);
    await advanceTime(intervalMs);
  }
}

describe('text', () => {
  test.each([1, 2, 3])('arrives exactly under random response delays of seed %i', async (seed) => {
    const { tv, field } = await openKeyboard();
    const delaysMs = sample(noBias(nat(300)), { seed, numRuns: 12 });
    tv.delayMs = () => delaysMs.pop();

    await typeCharacters(field, 'a b+c&d/é€😀%', 10);
    await advanceTime(3600);

    expect(tv.typedText).toBe('a b+c&d/é€😀%');
  });

  test.each([
    ['Text is limited to 100 characters', '😀'.repeat(101), '😀'.repeat(100)],
    ["Skipped characters that can't be sent", 'a\ud83d\nb', 'ab'],
  ])('is reduced with the toast "%s"', async (message, input, expectedText) => {
    const { tv, field } = await openKeyboard();

    await changeText(field, input);

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(field).toHaveDisplayValue(expectedText);
    expect(tv.typedText).toBe(expectedText);
  });

  test('is counted in code points', async () => {
    const { field } = await openKeyboard();

    await changeText(field, 'a😀');

    expect(screen.getByText('2/100')).toBeOnTheScreen();
  });

  test('is neither corrected nor capitalized', async () => {
    const { field } = await openKeyboard();

    expect(field.props).toMatchObject({ autoCorrect: false, autoCapitalize: 'none' });
  });

  test('is masked after Hide text', async () => {
    const { field } = await openKeyboard();

    await pressButton('Hide text');

    expect(field).toHaveProp('secureTextEntry', true);
  });

  test('is never written to the database', async () => {
    const { sqlite, field } = await openKeyboard();
    // The first command saves the session count.
    await performSwipe('Down');
    sqlite.writeQueries.length = 0;

    await changeText(field, 'secret');
    await pressButton('Close');

    expect(sqlite.writeQueries).toEqual([]);
  });

  test('stays on the player when Keyboard closes', async () => {
    const { tv, field } = await openKeyboard();
    await changeText(field, 'secret');

    await pressButton('Close');

    expect(tv.typedText).toBe('secret');
  });

  test('is not in the field when Keyboard opens again', async () => {
    const { field } = await openKeyboard();
    await changeText(field, 'secret');
    await pressButton('Close');

    await pressButton('Keyboard');

    expect(screen.getByLabelText('Text to type')).toHaveDisplayValue('');
  });
});

describe('keys', () => {
  test.each([
    ['the Enter button', () => pressButton('Enter'), 'Enter'],
    ['the return key', (field) => runUntilIdle(() => fireEvent(field, 'submitEditing')), 'Enter'],
    ['a swipe', () => performSwipe('Down'), 'Down'],
  ])('%s follows the pending characters and empties the field', async (_name, sendKey, key) => {
    const { tv, field } = await openKeyboard();
    tv.delayMs = 200;
    await changeText(field, 'ab');

    await sendKey(field);
    await advanceTime(1000);

    expect(tv.receivedKeys).toEqual(['Lit_a', 'Lit_b', key]);
    expect(field).toHaveDisplayValue('');
  });

  test.each([
    ['Clear', 'a😀', ['Lit_a', 'Lit_😀', 'Backspace', 'Backspace']],
    ['Delete', '', ['Backspace']],
  ])('%s on %j sends %j', async (buttonName, text, expectedKeys) => {
    const { tv, field } = await openKeyboard();
    await changeText(field, text);

    await pressButton(buttonName);

    expect(tv.receivedKeys).toEqual(expectedKeys);
  });

  test('pending input still arrives after Keyboard closes', async () => {
    const { tv, field } = await openKeyboard();
    tv.delayMs = 200;
    await changeText(field, 'ab');
    await pressButton('Enter');

    await pressButton('Close');
    await advanceTime(600);

    expect(tv.receivedKeys).toEqual(['Lit_a', 'Lit_b', 'Enter']);
  });

  test('a held swipe queues no repeats behind pending characters', async () => {
    const { tv, field } = await openKeyboard();
    tv.delayMs = 500;
    await changeText(field, 'ab');

    await performSwipeAndHold('Right', 900);
    await advanceTime(2000);

    expect(tv.receivedKeys).toEqual(['Lit_a', 'Lit_b', 'Right']);
  });

  test('button mode sends a direction from a labelled button', async () => {
    const { tv } = await openKeyboard({ appState: { buttonModeOn: true } });

    await pressButton('Down');

    expect(tv.receivedKeys).toEqual(['Down']);
  });
});

test('offers Find players in place of the field without an active player', async () => {
  await openFeature('Keyboard', { players: [] });

  expect(screen.getByRole('heading', { name: 'Keyboard' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find players' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text to type')).toBeNull();
});

test('a swipe on Remote drops the input that was pending when Keyboard closed', async () => {
  const { tv, field } = await openKeyboard();
  tv.delayMs = 100;
  await changeText(field, 'abc');
  await pressButton('Close');

  await performSwipe('Down');
  await advanceTime(1000);

  expect(tv.receivedKeys).toEqual(['Lit_a', 'Down']);
});

test('a launch drops the input that was pending when Keyboard closed', async () => {
  const { tv, field } = await openKeyboard();
  tv.delayMs = 500;
  await changeText(field, 'abc');
  tv.delayMs = 0;
  await pressButton('Close');
  await pressButton('Channels');

  await pressButton('Cinema');
  await advanceTime(1000);

  expect(tv.receivedKeys).toEqual(['Lit_a']);
});

test('a swipe on Remote drops an Enter that was pending when Keyboard closed', async () => {
  const { tv, field } = await openKeyboard();
  tv.delayMs = 100;
  await changeText(field, 'a');
  await pressButton('Enter');
  await pressButton('Close');

  await performSwipe('Down');
  await advanceTime(1000);

  expect(tv.receivedKeys).toEqual(['Lit_a', 'Down']);
});
