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
import { createLazyComponent as lazy, queuePreload } from '../ui/lazy-component';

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
    component: lazy(() => import('../features/caffeine/dashboard-screen'), 'DashboardScreen'),
  },
  Brew: {
    path: 'brew',
    icon: Timer,
    component: lazy(() => import('../features/brew/methods-screen'), 'MethodsScreen'),
  },
  Saved: {
    path: 'saved',
    icon: Bookmark,
    component: lazy(() => import('../features/saved/saved-screen'), 'SavedScreen'),
  },
  Settings: { path: 'settings', icon: SlidersHorizontal, component: SettingsWithBackup },
};

/** A screen's URL is its tab's path followed by its own. */
export const PUSH_SCREENS: { [Name in PushScreenName]: ScreenDefinition<Name> } = {
  Goal: {
    path: 'mood/:mood',
    component: lazy(() => import('../features/discover/goal-screen'), 'GoalScreen'),
  },
  Results: {
    path: 'results/:recommendationId',
    component: lazy(() => import('../features/discover/results-screen'), 'ResultsScreen'),
  },
  Drink: {
    path: 'drink/:drinkId',
    component: lazy(() => import('../features/discover/drink-screen'), 'DrinkScreen'),
  },
  AddIntake: {
    path: 'add',
    component: lazy(
      () => import('../features/caffeine/intake/add-intake-screen'),
      'AddIntakeScreen',
    ),
  },
  EditIntake: {
    path: 'intake/:intakeId',
    component: lazy(
      () => import('../features/caffeine/intake/edit-intake-screen'),
      'EditIntakeScreen',
    ),
  },
  IntakeHistory: {
    path: 'log',
    component: lazy(() => import('../features/caffeine/history-screen'), 'HistoryScreen'),
  },
  MyDrink: {
    path: 'my-drink/:myDrinkId',
    component: lazy(() => import('../features/caffeine/intake/my-drink-screen'), 'MyDrinkScreen'),
  },
  Trends: {
    path: 'trends',
    component: lazy(() => import('../features/caffeine/trends/trends-screen'), 'TrendsScreen'),
  },
  BrewSetup: {
    path: 'setup/:recipeId',
    component: lazy(() => import('../features/brew/setup/setup-screen'), 'SetupScreen'),
  },
  BrewGuide: {
    path: 'guide/:brewId',
    component: lazy(() => import('../features/brew/guide/guide-screen'), 'GuideScreen'),
  },
  BrewSession: {
    path: 'session/:sessionId',
    component: lazy(() => import('../features/brew/session/session-screen'), 'SessionScreen'),
  },
  RecipeEditor: {
    path: 'recipe',
    component: lazy(
      () => import('../features/brew/recipe/recipe-editor-screen'),
      'RecipeEditorScreen',
    ),
  },
  Beans: {
    path: 'beans',
    component: lazy(() => import('../features/brew/beans/beans-screen'), 'BeansScreen'),
  },
  BeanEditor: {
    path: 'bean',
    component: lazy(() => import('../features/brew/beans/bean-editor-screen'), 'BeanEditorScreen'),
  },
  Learn: {
    path: 'learn',
    component: lazy(() => import('../features/learn/learn-screen'), 'LearnScreen'),
  },
  Article: {
    path: 'learn/:topicId',
    component: lazy(() => import('../features/learn/article-screen'), 'ArticleScreen'),
  },
  Import: {
    path: 'import',
    component: lazy(() => import('../features/backup/import-screen'), 'ImportScreen'),
  },
};

const SettingsScreen = lazy(() => import('../features/settings/settings-screen'), 'SettingsScreen');
const BackupSection = lazy(() => import('../features/backup/backup-section'), 'BackupSection');
queuePreload(loadBackupModule);

function SettingsWithBackup(): ReactNode {
  return <SettingsScreen backupSection={<BackupSection />} />;
}
