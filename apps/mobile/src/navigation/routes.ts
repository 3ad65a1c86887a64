import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Address, AnswerKind, BlockOf, SkillName } from '@visual-ai-answer/contract';

export type TabRoutes = Record<'Ask' | 'Saved' | 'History' | 'Settings', undefined>;

/** Every `id` is an answer's id. */
export type Routes = {
  Welcome: undefined;
  SignIn: { method: 'email' | 'phone' };
  Code: { address: Address };
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Answer: { id: string };
  Skill: { skill: SkillName; answerId?: string };
  TripSetup: { prefill?: BlockOf<'tripOffer'>['payload'] } | undefined;
  TripPlan: { id: string };
  NewsStory: { id: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}

interface StoredAnswer {
  id: string;
  request: { kind: Exclude<AnswerKind, 'skill'> } | { kind: 'skill'; skill: SkillName };
}

/** Opens a stored answer on the screen for its kind. */
export function useOpenAnswer() {
  const navigation = useAppNavigation();
  return ({ id, request }: StoredAnswer): void => {
    switch (request.kind) {
      case 'ask':
        return navigation.navigate('Answer', { id });
      case 'skill':
        return navigation.navigate('Skill', { skill: request.skill, answerId: id });
      case 'trip':
        return navigation.navigate('TripPlan', { id });
      case 'news':
        return navigation.navigate('NewsStory', { id });
    }
  };
}
