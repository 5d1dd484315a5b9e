import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Coffee from 'lucide-react-native/icons/coffee';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import type { ComponentType, ReactNode } from 'react';

import { MoodScreen } from '../features/discover/mood-screen';
import type { ScreenParams, ScreenProps, TabName } from '../routes';
import { loadBackupModule } from '../state/backup-module';
import { createLazyComponent, queuePreload } from '../ui/lazy-component';

interface ScreenDefinition<Name extends keyof ScreenParams> {
  path: string;
  component: ComponentType<ScreenProps<Name>>;
}

export type PushScreenName = Exclude<keyof ScreenParams, 'Home'>;

export const TABS: Record<TabName, ScreenDefinition<'Home'> & { icon: LucideIcon }> = {
  Discover: { path: '', icon: Coffee, component: MoodScreen },
  Caffeine: {
    path: 'caffeine',
    icon: Activity,
    component: createLazyComponent(
      () => import('../features/caffeine/dashboard-screen'),
      'DashboardScreen',
    ),
  },
  Brew: {
    path: 'brew',
    icon: Timer,
    component: createLazyComponent(
      () => import('../features/brew/methods-screen'),
      'MethodsScreen',
    ),
  },
  Saved: {
    path: 'saved',
    icon: Bookmark,
    component: createLazyComponent(() => import('../features/saved/saved-screen'), 'SavedScreen'),
  },
  Settings: { path: 'settings', icon: SlidersHorizontal, component: SettingsWithBackup },
};

/** A screen's URL is its tab's path followed by its own. */
export const PUSH_SCREENS: { [Name in PushScreenName]: ScreenDefinition<Name> } = {
  Goal: {
    path: 'mood/:mood',
    component: createLazyComponent(() => import('../features/discover/goal-screen'), 'GoalScreen'),
  },
  Results: {
    path: 'results/:recommendationId',
    component: createLazyComponent(
      () => import('../features/discover/results-screen'),
      'ResultsScreen',
    ),
  },
  Drink: {
    path: 'drink/:drinkId',
    component: createLazyComponent(
      () => import('../features/discover/drink-screen'),
      'DrinkScreen',
    ),
  },
  AddIntake: {
    path: 'add',
    component: createLazyComponent(
      () => import('../features/caffeine/intake/add-intake-screen'),
      'AddIntakeScreen',
    ),
  },
  EditIntake: {
    path: 'intake/:intakeId',
    component: createLazyComponent(
      () => import('../features/caffeine/intake/edit-intake-screen'),
      'EditIntakeScreen',
    ),
  },
  IntakeHistory: {
    path: 'log',
    component: createLazyComponent(
      () => import('../features/caffeine/history-screen'),
      'HistoryScreen',
    ),
  },
  MyDrink: {
    path: 'my-drink/:myDrinkId',
    component: createLazyComponent(
      () => import('../features/caffeine/intake/my-drink-screen'),
      'MyDrinkScreen',
    ),
  },
  Trends: {
    path: 'trends',
    component: createLazyComponent(
      () => import('../features/caffeine/trends/trends-screen'),
      'TrendsScreen',
    ),
  },
  BrewSetup: {
    path: 'setup/:recipeId',
    component: createLazyComponent(
      () => import('../features/brew/setup/setup-screen'),
      'SetupScreen',
    ),
  },
  BrewGuide: {
    path: 'guide/:brewId',
    component: createLazyComponent(
      () => import('../features/brew/guide/guide-screen'),
      'GuideScreen',
    ),
  },
  BrewSession: {
    path: 'session/:sessionId',
    component: createLazyComponent(
      () => import('../features/brew/session/session-screen'),
      'SessionScreen',
    ),
  },
  RecipeEditor: {
    path: 'recipe',
    component: createLazyComponent(
      () => import('../features/brew/recipe/recipe-editor-screen'),
      'RecipeEditorScreen',
    ),
  },
  Beans: {
    path: 'beans',
    component: createLazyComponent(
      () => import('../features/brew/beans/beans-screen'),
      'BeansScreen',
    ),
  },
  BeanEditor: {
    path: 'bean',
    component: createLazyComponent(
      () => import('../features/brew/beans/bean-editor-screen'),
      'BeanEditorScreen',
    ),
  },
  Learn: {
    path: 'learn',
    component: createLazyComponent(() => import('../features/learn/learn-screen'), 'LearnScreen'),
  },
  Article: {
    path: 'learn/:topicId',
    component: createLazyComponent(
      () => import('../features/learn/article-screen'),
      'ArticleScreen',
    ),
  },
  Import: {
    path: 'import',
    component: createLazyComponent(
      () => import('../features/backup/import-screen'),
      'ImportScreen',
    ),
  },
};

const SettingsScreen = createLazyComponent(
  () => import('../features/settings/settings-screen'),
  'SettingsScreen',
);
const BackupSection = createLazyComponent(
  () => import('../features/backup/backup-section'),
  'BackupSection',
);
queuePreload(loadBackupModule);

function SettingsWithBackup(): ReactNode {
  return <SettingsScreen backupSection={<BackupSection />} />;
}
