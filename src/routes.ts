import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/**
 * The screens of each tab's stack. `Home` is the tab's own first screen; any tab can push the rest.
 * Parameters are plain strings because they may come from a link, so screens must check them.
 */
export type ScreenParams = {
  Home: undefined;
  Goal: { mood: string };
  Results: { recommendationId: string };
  Drink: { drinkId: string; recommendationId?: string };
  AddIntake: { drinkId?: string; serving?: string; decaf?: 'true' } | undefined;
  EditIntake: { intakeId: string };
  IntakeHistory: undefined;
  MyDrink: { myDrinkId: string };
  Trends: undefined;
  BrewSetup: { recipeId: string };
  BrewGuide: { brewId: string };
  BrewSession: { sessionId: string };
  RecipeEditor: { recipeId?: string; copyOf?: string } | undefined;
  Beans: undefined;
  BeanEditor: { beanId?: string } | undefined;
  Learn: undefined;
  Article: { topicId: string };
  Import: undefined;
};

export type TabName = 'Discover' | 'Caffeine' | 'Brew' | 'Saved' | 'Settings';

export type TabParams = Record<TabName, NavigatorScreenParams<ScreenParams> | undefined>;

export type ScreenProps<Name extends keyof ScreenParams> = CompositeScreenProps<
  NativeStackScreenProps<ScreenParams, Name>,
  BottomTabScreenProps<TabParams>
>;

/** The type argument of `useNavigation`. */
export type Navigation = ScreenProps<keyof ScreenParams>['navigation'];
