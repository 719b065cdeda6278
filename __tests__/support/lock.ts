import {screen} from '@testing-library/react-native';
import {TODAY, enterPasscode, launch, setPasscode, tap} from './app';
import {makeNote} from './diaries';

export const secretNotes = [
  makeNote({text: 'secret'}),
  makeNote({id: 'today', dayKey: TODAY, text: 'secret'}),
];

export const problem = () => screen.getByTestId('code-problem');

export function expectShut() {
  const everything = {includeHiddenElements: true};
  expect(
    screen
      .queryAllByTestId(
        /^(jar|sheet|confirm|rediscover|tab-jar|toast|export)$/,
        everything,
      )
      .map(({props}) => props.testID),
  ).toEqual([]);
  expect(screen.queryAllByText(/secret/, everything).length).toBe(0);
}

export async function launchWithPasscode() {
  await launch(secretNotes);
  await setPasscode('1234');
  await tap('tab-jar');
}

export async function guessWrong(times) {
  for (let attempt = 0; attempt < times; attempt++) {
    await enterPasscode('0000');
  }
}

export function held() {
  let release;
  const promise = new Promise(resolve => (release = resolve));
  return {promise, release};
}
