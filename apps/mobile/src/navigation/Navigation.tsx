import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AnswerScreen } from '../features/answer/AnswerScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { NewsStoryScreen } from '../features/news/NewsStoryScreen';
import { ConsentDialog } from '../features/privacy/ConsentDialog';
import { PrivacyScreen } from '../features/privacy/PrivacyScreen';
import { SavedScreen } from '../features/saved/SavedScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { CodeScreen } from '../features/sign-in/CodeScreen';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { WelcomeScreen } from '../features/sign-in/WelcomeScreen';
import { SkillScreen } from '../features/skills/SkillScreen';
import { TripScreen } from '../features/trips/TripScreen';
import { useColors, useReducedMotion, useScheme } from '../ui';
import { linking } from './linking';
import type { Routes, TabRoutes } from './routes';
import { TabBar, useTabsAtSide } from './TabBar';
import { Transition } from './Transition';

const Stack = createNativeStackNavigator<Routes>();
const Tab = createBottomTabNavigator<TabRoutes>();

// The browser's history keeps page titles, so they never hold a question.
const documentTitle = { formatter: () => 'Visual Ai Answer' };

function Tabs() {
  const tabBarPosition = useTabsAtSide() ? 'left' : 'bottom';
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false, tabBarPosition }}>
      <Tab.Screen name="Ask" component={HomeScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigation({ signedIn }: { signedIn: boolean }) {
  const { background, card, line, ink, accent } = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background, card, border: line, text: ink, primary: accent } };
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    // Sign-in has no addresses: they would hold the email or phone number.
    <NavigationContainer
      key={String(signedIn)}
      linking={signedIn ? linking : undefined}
      theme={theme}
      documentTitle={documentTitle}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ children }) => <Transition>{children}</Transition>}
      >
        {signedIn ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Answer" component={AnswerScreen} />
            <Stack.Screen name="Skill" component={SkillScreen} />
            <Stack.Screen name="TripSetup" component={TripScreen} />
            <Stack.Screen name="TripPlan" component={TripScreen} />
            <Stack.Screen name="NewsStory" component={NewsStoryScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
          </>
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
      {signedIn && <ConsentDialog />}
    </NavigationContainer>
  );
}
