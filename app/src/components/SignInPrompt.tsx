import { useAppNavigation } from '../navigation/routes';
import { ScrollContent } from './Screen';
import { Button, StateMessage, type IconName } from './ui';

export function SignInPrompt(props: { icon: IconName; title: string; message: string }) {
  const navigation = useAppNavigation();
  return (
    <ScrollContent>
      <StateMessage {...props}>
        <Button
          label="Iniciar sesión o crear cuenta"
          onPress={() => navigation.navigate('Welcome')}
        />
      </StateMessage>
    </ScrollContent>
  );
}
