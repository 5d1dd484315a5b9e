import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton } from '../support/launch-app';

export function seedRecords(recordsByCollection: Record<string, object[]>) {
  return (store) =>
    Promise.all(
      Object.entries(recordsByCollection).map(([name, records]) =>
        store.database[name].bulkInsert(records),
      ),
    );
}

export async function answerQuestions(mood: string, goal: string) {
  await pressButton(mood);
  await pressButton(goal);
}

export async function enterCustomDrink(name: string, caffeineMg: string) {
  await openTab('Caffeine');
  await pressButton('Add drink');
  await openTab('Custom');
  await fillField('Name', name);
  await fillField('Caffeine (mg)', caffeineMg);
}

export async function openSetup(name: string) {
  await openTab('Brew');
  await pressButton(new RegExp(`^${name}`));
}

export async function startBrew(name: string) {
  await openSetup(name);
  await pressButton('Start guide');
  await pressButton('Start');
}

export async function skipToFinish() {
  while (screen.queryByRole('button', { name: 'Skip' })) await pressButton('Skip');
}

/** The leading number of each text that matches `pattern`, in screen order. */
export function getNumbers(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => parseFloat(element.children.join('')));
}
