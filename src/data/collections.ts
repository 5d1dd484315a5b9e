import type { RxCollection, RxJsonSchema } from 'rxdb';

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
  activeBrews: { schema: ACTIVE_BREW_SCHEMA, migrationStrategies: {} },
  beans: { schema: BEAN_SCHEMA, migrationStrategies: {} },
  brewSessions: { schema: BREW_SESSION_SCHEMA, migrationStrategies: {} },
  brewSetups: { schema: BREW_SETUP_SCHEMA, migrationStrategies: {} },
  favourites: { schema: FAVOURITE_SCHEMA, migrationStrategies: {} },
  intakes: { schema: INTAKE_SCHEMA, migrationStrategies: {} },
  myDrinks: { schema: MY_DRINK_SCHEMA, migrationStrategies: {} },
  recipes: { schema: RECIPE_SCHEMA, migrationStrategies: {} },
  recommendations: { schema: RECOMMENDATION_SCHEMA, migrationStrategies: {} },
  settings: { schema: SETTINGS_SCHEMA, migrationStrategies: {} },
};

type Definitions = typeof COLLECTION_DEFINITIONS;

export type Collections = {
  [Name in keyof Definitions]: Definitions[Name]['schema'] extends RxJsonSchema<infer T>
    ? RxCollection<T>
    : never;
};
