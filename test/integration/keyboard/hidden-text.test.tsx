import { fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { changeText, pressButton } from '../../support/app/controls';
import { openKeyboard } from '../../support/app/feature-screens';

// iOS empties a field at the first keystroke after it is hidden.
test.each([
  { key: 'c', fieldText: { ios: 'c', android: 'abc' }, expectedText: 'abc' },
  { key: 'a', fieldText: { ios: 'a', android: 'aba' }, expectedText: 'aba' },
  { key: 'Backspace', fieldText: { ios: '', android: 'a' }, expectedText: 'a' },
])('$key after hiding "ab" leaves "$expectedText"', async ({ key, fieldText, expectedText }) => {
  const { tv, field } = await openKeyboard();
  await changeText(field, 'ab');
  await pressButton('Hide text');

  fireEvent(field, 'keyPress', { nativeEvent: { key } });
  await changeText(field, fieldText[Platform.OS]);

  expect(tv.typedText).toBe(expectedText);
});
