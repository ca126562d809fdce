import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../../assets/splash-icon.png';
import { ScrollContent } from '../../components/Screen';
import { Button, Column, IconButton, Row, SegmentedControl, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { INFO_LINKS } from '../info/infoPages';
import { CredentialsForm, type AuthMode } from './CredentialsForm';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const insets = useSafeAreaInsets();
  const [mode, setMode] = useState<AuthMode>('signIn');
  const hasPreviousScreen = navigation.getState().routes[0]?.name !== 'Welcome';

  function continueAsVisitor() {
    if (hasPreviousScreen) navigation.goBack();
    else navigation.replace('Tabs', { screen: 'Discover' });
  }

  return (
    <Column fill style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollContent>
        <Row>
          {hasPreviousScreen && (
            <IconButton label="Volver" icon="arrow-left" onPress={continueAsVisitor} />
          )}
        </Row>
        <Column align="center" gap="xs" padding="md">
          <Image accessibilityLabel="" source={logo} style={styles.logo} />
          <Text variant="display" role="heading">
            Solapa
          </Text>
          <Text color="quiet" centered>
            Cada charla empieza con un libro
          </Text>
        </Column>
        <SegmentedControl
          labels={{ signIn: 'Ya tengo cuenta', signUp: 'Quiero una cuenta' }}
          value={mode}
          onChange={setMode}
        />
        <CredentialsForm mode={mode} />
        <Button label="Explorar sin cuenta" variant="outline" onPress={continueAsVisitor} />
        <Row justify="center" wrap>
          {INFO_LINKS.map(({ page, label }) => (
            <Button
              key={page}
              label={label}
              variant="quiet"
              compact
              onPress={() => navigation.navigate('Info', { page })}
            />
          ))}
        </Row>
      </ScrollContent>
    </Column>
  );
}

const styles = StyleSheet.create({ logo: { width: 72, height: 72 } });
