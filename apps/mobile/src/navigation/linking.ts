import type { LinkingOptions } from '@react-navigation/native';
import { skillNames, type SkillName } from '@visual-ai-answer/contract';
import { Platform } from 'react-native';
import type { Routes } from './routes';

function skillOf(name: string): SkillName {
  return skillNames.find((skill) => skill === name) ?? skillNames[0];
}

export const linking: LinkingOptions<Routes> = {
  prefixes: ['visualaianswer://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // A page opened by its address still has Home to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Ask: '', Saved: 'saved', History: 'history', Settings: 'settings' } },
      Privacy: 'privacy',
      Answer: 'answer/:id',
      Skill: { path: 'skill/:skill', parse: { skill: skillOf } },
      TripSetup: {
        path: 'plan',
        parse: { prefill: () => undefined },
        stringify: { prefill: () => 'yes' },
      },
      TripPlan: 'trip/:id',
      NewsStory: 'story/:id',
    },
  },
};
