import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useServerConfig } from '../../server-config';
import { Button, Screen, space, Text } from '../../ui';
import { WelcomeArt } from './WelcomeArt';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const codes = useServerConfig()?.codes;
  return (
    <Screen contentStyle={styles.content}>
      <WelcomeArt />
      <View style={styles.group}>
        <Text variant="label" color="accent">
          Visual Ai Answer
        </Text>
        <Text heading={1} variant="display">
          Answers you can see, and check.
        </Text>
      </View>
      <View style={styles.group}>
        {codes?.email !== 'off' && (
          <Button
            icon={Mail}
            label="Continue with email"
            onPress={() => navigation.navigate('SignIn', { method: 'email' })}
          />
        )}
        {codes?.phone !== 'off' && (
          <Button
            variant="secondary"
            icon={Smartphone}
            label="Continue with phone"
            onPress={() => navigation.navigate('SignIn', { method: 'phone' })}
          />
        )}
        <Button variant="plain" label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.xl, paddingTop: space.gutter }, group: { gap: 10 } });
