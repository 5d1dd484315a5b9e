import type { Page } from '@playwright/test';

import {
  answerQuestions,
  chooseImportFile,
  enterCustomDrink,
  expect,
  getText,
  importRecords,
  launchApp,
  openSetup,
  openTab,
  pressButton,
  selectRadio,
  setTime,
  startGuide,
} from './app';
import { findDrink } from '../../../src/content/drinks';
import { copyBean } from '../../../src/domain/brew/session';
import {
  buildBean,
  buildIntake,
  buildRecipe,
  buildRecommendation,
  buildSession,
  parseTime,
} from '../../support/records';

type VisitScene = (name: string) => Promise<void>;

function buildDrinkIntake(drinkId: string, day: number, time: string) {
  const { name, caffeineMg, volumeMl } = findDrink(drinkId);
  return buildIntake(caffeineMg, `2027-01-${String(day).padStart(2, '0')}T${time}Z`, {
    drinkId,
    name,
    volumeMl,
  });
}

/** Twelve days of someone with a morning flat white and, on some days, a late espresso. */
function buildSampleRecords() {
  const days = Array.from({ length: 12 }, (_, index) => index + 1);
  const bean = buildBean();
  return {
    intakes: days.flatMap((day) => [
      buildDrinkIntake('flat-white', day, '07:40'),
      buildDrinkIntake(day % 3 ? 'filter-coffee' : 'green-tea', day, '10:45'),
      ...(day % 2 ? [buildDrinkIntake('double-espresso', day, '15:30')] : []),
      ...(day === 7 ? [buildDrinkIntake('mocha', day, '17:10')] : []),
    ]),
    favourites: ['cortado', 'cold-brew', 'matcha-latte', 'rooibos'].map((drinkId, index) => ({
      id: drinkId,
      drinkId,
      createdAt: index,
    })),
    recommendations: [
      buildRecommendation(['cortado', 'americano', 'espresso', 'latte']),
      buildRecommendation(['rooibos', 'green-tea', 'latte', 'mocha'], {
        mood: 'stressed',
        goal: 'wind down',
        timeOfDay: 'evening',
        createdAt: parseTime('2027-01-11T21:10Z'),
      }),
    ],
    myDrinks: [
      {
        id: 'mine',
        name: 'Office machine',
        caffeineMg: 85,
        volumeMl: 150,
        createdAt: 1,
        updatedAt: 1,
      },
    ],
    beans: [bean],
    recipes: [buildRecipe({ name: 'Sunday moka', method: 'other', brewer: 'Moka pot' })],
    brewSessions: [
      buildSession('espresso', '2027-01-10T09:00Z', { rating: 5 }),
      buildSession('pourover', '2027-01-11T08:10Z', {
        ...copyBean(bean),
        rating: 3,
        grinderSetting: 27,
        taste: 'sour',
      }),
      buildSession('pourover', '2027-01-12T08:05Z', {
        ...copyBean(bean),
        rating: 4,
        grinderSetting: 24,
        taste: 'sour',
        note: 'Sweeter than yesterday.',
      }),
    ],
  };
}

async function waitForChart(page: Page) {
  await expect(getText(page, 'Bed')).toBeVisible();
}

async function tourEmptyScreens(page: Page, visitScene: VisitScene) {
  await visitScene('discover-empty');
  await openTab(page, 'Caffeine');
  await waitForChart(page);
  await visitScene('dashboard-empty');
  for (const name of ['History', 'Trends']) {
    await pressButton(page, name);
    await visitScene(`${name.toLowerCase()}-empty`);
    await pressButton(page, 'Back');
  }
  await openTab(page, 'Brew');
  await visitScene('methods-empty');
  await pressButton(page, 'Beans');
  await visitScene('beans-empty');
  await openTab(page, 'Saved');
  for (const name of ['Favourites', 'History', 'Brews']) {
    await openTab(page, name);
    await visitScene(`saved-${name.toLowerCase()}-empty`);
  }
  await page.goto('/results/unknown');
  await visitScene('not-found');
}

async function tourDiscover(page: Page, visitScene: VisitScene) {
  await visitScene('discover');
  await pressButton(page, 'Tired');
  await visitScene('goal');
  await pressButton(page, 'Back');
  await answerQuestions(page, 'Tired', 'Focus');
  await visitScene('results');
  await pressButton(page, /% match/);
  await waitForChart(page);
  await visitScene('drink');
  await openTab(page, 'Saved');
  for (const name of ['Favourites', 'History', 'Brews']) {
    await openTab(page, name);
    await visitScene(`saved-${name.toLowerCase()}`);
  }
  await pressButton(page, /^Pour over/);
  await visitScene('session');
}

async function tourCaffeine(page: Page, visitScene: VisitScene) {
  await openTab(page, 'Caffeine');
  await waitForChart(page);
  await visitScene('dashboard');
  await pressButton(page, 'Trends');
  await visitScene('trends');
  await openTab(page, 'Month');
  await visitScene('trends-month');
  await pressButton(page, 'Back');
  await pressButton(page, 'History');
  await visitScene('history');
  await pressButton(page, /^Flat white/);
  await visitScene('edit-intake');
  await enterCustomDrink(page, 'Triple shot', '1200');
  await visitScene('add-custom-error');
  await openTab(page, 'Catalogue');
  await visitScene('add-picker');
  await pressButton(page, 'Edit Office machine');
  await visitScene('my-drink');
  await pressButton(page, 'Back');
  await pressButton(page, /^Latte/);
  await waitForChart(page);
  await visitScene('add-selected');
  await pressButton(page, 'Save');
  await visitScene('dashboard-warning');
}

async function tourBrew(page: Page, visitScene: VisitScene) {
  await openSetup(page, 'Pour over');
  await pressButton(page, /^Recipe:/);
  await visitScene('recipe-dialog');
  await pressButton(page, 'Cancel');
  await visitScene('setup');
  await startGuide(page);
  await setTime(page, '15:00:57');
  await expect(getText(page, 'First pour')).toBeVisible();
  await expect(page.locator('canvas')).toBeVisible();
  await visitScene('guide');
  await setTime(page, '15:04');
  await selectRadio(page, '4 stars');
  await selectRadio(page, 'Balanced');
  await visitScene('finish');
  await pressButton(page, 'Save');
  await pressButton(page, /^Cold brew/);
  await startGuide(page);
  await setTime(page, '15:30');
  await expect(getText(page, /^Ends at/)).toBeVisible();
  await visitScene('guide-steeping');
  await openTab(page, 'Brew');
  await visitScene('methods');
}

async function tourEditors(page: Page, visitScene: VisitScene) {
  await openSetup(page, 'Sunday moka');
  await pressButton(page, 'Edit recipe');
  await visitScene('recipe-editor');
  await openTab(page, 'Brew');
  await pressButton(page, 'Beans');
  await visitScene('beans');
  await pressButton(page, /^Kochere/);
  await visitScene('bean-editor');
  await openTab(page, 'Settings');
  await visitScene('settings');
  await pressButton(page, /^Presets/);
  await visitScene('presets-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete all my data');
  await visitScene('confirmation-dialog');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Learn/);
  await visitScene('learn');
  await pressButton(page, /^Blooming/);
  await visitScene('article');
  await chooseImportFile(page, {
    name: 'log.csv',
    text: 'date,time,drink,mg\n2026-11-02,07:45,Flat white,128\n2026-11-03,08:00,Filter,lots\n',
  });
  await visitScene('import');
}

function createTour(visitScreens: typeof tourDiscover, { isFilled = true } = {}) {
  return async (page: Page, visitScene: VisitScene) => {
    await launchApp(page, '15:00');
    if (isFilled) await importRecords(page, buildSampleRecords());
    await visitScreens(page, async (name) => {
      await waitUntilStable(page);
      await visitScene(name);
    });
  };
}

/** Waits until a screen is shown, its animations are over and its content has stopped changing. */
async function waitUntilStable(page: Page) {
  await expect(page.locator('h1:visible')).toBeVisible();
  let previousHtml = '';
  await expect(async () => {
    const [html, lastHtml] = [await page.innerHTML('body'), previousHtml];
    previousHtml = html;
    expect(html === lastHtml).toBe(true);
    expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
  }).toPass({ intervals: [150], timeout: 15_000 });
}

/** Together these visit every screen and kind of dialog, empty and filled. */
export const TOURS = {
  empty: createTour(tourEmptyScreens, { isFilled: false }),
  discover: createTour(tourDiscover),
  caffeine: createTour(tourCaffeine),
  brew: createTour(tourBrew),
  editors: createTour(tourEditors),
};
