import type { RxCollection } from 'rxdb/plugins/core';

import { defineCollection, type CollectionDefinition } from './collection-definition';
import { ACTIVE_BREW_SCHEMA } from './schemas/active-brews';
import { BEAN_SCHEMA } from './schemas/beans';
import { BREW_SESSION_SCHEMA } from './schemas/brew-sessions';
import { BREW_SETUP_SCHEMA } from './schemas/brew-setups';
import { FAVOURITE_SCHEMA } from './schemas/favourites';
import { INTAKE_SCHEMA } from './schemas/intakes';
import { MY_DRINK_SCHEMA } from './schemas/my-drinks';
import { RECIPE_SCHEMA } from './schemas/recipes';
import { RECOMMENDATION_SCHEMA } from './schemas/recommendations';
import { SETTINGS_SCHEMA } from './schemas/settings';

export const COLLECTION_DEFINITIONS = {
  activeBrews: defineCollection(ACTIVE_BREW_SCHEMA, { timeField: 'createdAt' }),
  beans: defineCollection(BEAN_SCHEMA, { timeField: 'createdAt' }),
  brewSessions: defineCollection(BREW_SESSION_SCHEMA, {
    timeField: 'finishedAt',
    filterFields: ['recipeId', 'beanId'],
  }),
  brewSetups: defineCollection(BREW_SETUP_SCHEMA, { timeField: 'updatedAt' }),
  favourites: defineCollection(FAVOURITE_SCHEMA, { timeField: 'createdAt' }),
  intakes: defineCollection(INTAKE_SCHEMA, { timeField: 'takenAt' }),
  myDrinks: defineCollection(MY_DRINK_SCHEMA, { timeField: 'createdAt' }),
  recipes: defineCollection(RECIPE_SCHEMA, { timeField: 'createdAt' }),
  recommendations: defineCollection(RECOMMENDATION_SCHEMA, { timeField: 'createdAt' }),
  settings: defineCollection(SETTINGS_SCHEMA, { timeField: 'updatedAt' }),
};

type Definitions = typeof COLLECTION_DEFINITIONS;

export type Collections = {
  [Name in keyof Definitions]: Definitions[Name] extends CollectionDefinition<infer T>
    ? RxCollection<T>
    : never;
};
