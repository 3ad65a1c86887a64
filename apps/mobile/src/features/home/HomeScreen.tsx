import { StyleSheet } from 'react-native';
import { useData, useSession } from '../../data';
import { useAppNavigation } from '../../navigation/routes';
import { PullToRefresh } from '../../platform/PullToRefresh';
import { Notice, Screen, space, Text, textUnits } from '../../ui';
import { TodayStories } from '../news/TodayStories';
import { useHomeNews } from '../news/use-news';
import { SkillChips } from '../skills/SkillChips';
import { PlanTripTile } from '../trips/PlanTripTile';
import { AskBar } from './AskBar';
import { FirstQuestions } from './FirstQuestions';

export function HomeScreen() {
  const navigation = useAppNavigation();
  const { session } = useData();
  const state = useSession();
  const news = useHomeNews();
  const refreshControl = <PullToRefresh refreshing={news.refreshing} onRefresh={news.refresh} />;
  return (
    <Screen contentStyle={styles.content} scrollProps={{ refreshControl }}>
      <Text heading={1} variant="display" style={styles.title}>
        What would you like to know?
      </Text>
      <AskBar />
      {state.status === 'signedIn' && state.expired && (
        <Notice
          tone="warning"
          message="Your session has ended. History and Saved still open."
          action={{ label: 'Sign in', onPress: session.signInAgain }}
        />
      )}
      <SkillChips onPick={(skill) => navigation.navigate('Skill', { skill })} />
      <PlanTripTile />
      <FirstQuestions />
      <TodayStories news={news} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: 40 },
  title: { maxWidth: textUnits(280), marginBottom: 6 },
});
