import { privacyNotice, serverConfigSchema } from '@visual-ai-answer/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';
import { useResource } from '../../data';
import { EmptyState, Header, Screen, Skeleton, space, Text } from '../../ui';

export function PrivacyScreen() {
  const { data, failure, loading, refresh } = useResource('/config', serverConfigSchema);
  return (
    <Screen header={<Header title="Privacy" />} scrollProps={{ tabIndex: 0 }}>
      {loading && <Skeleton height={160} />}
      {!data && failure && (
        <EmptyState
          icon={CloudOff}
          title="The notice comes from your server"
          message={failure.message}
          action={{ label: 'Try again', onPress: () => void refresh() }}
        />
      )}
      {data &&
        privacyNotice(data).map(({ title, paragraphs }) => (
          <View key={title} style={styles.section}>
            <Text heading={2} variant="subtitle">
              {title}
            </Text>
            {paragraphs.map((text) => (
              <Text key={text} selectable>
                {text}
              </Text>
            ))}
          </View>
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.sm } });
