import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { getSessionParameters } from '../../domain/brew/session';
import type { BrewSession } from '../../domain/brew/session-schema';
import type { Navigation } from '../../routes';
import { useStartBrew } from '../../state/use-start-brew';
import { Button } from '../../ui/button';

export function BrewAgainButton({ session }: { session: BrewSession }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const startBrew = useStartBrew();

  async function repeatBrew(): Promise<void> {
    const brewId = await startBrew({
      recipe: session.recipe,
      parameters: getSessionParameters(session),
      countsIn: true,
    });
    if (brewId) navigation.navigate('BrewGuide', { brewId });
  }

  return <Button label="Brew again" icon={Play} onPress={repeatBrew} />;
}
