import { privacyNotice, serverConfigSchema } from '@visual-ai-answer/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';
import { sectionGlyph } from '../../blocks/section-icons';
import { useResource } from '../../data';
import { Card, EmptyState, Header, Screen, SectionHeading, Skeleton, space, Text } from '../../ui';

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
        privacyNotice(data).map(({ title, icon, paragraphs }) => (
          <Card key={title} style={styles.section}>
            <SectionHeading icon={sectionGlyph(icon, 'info')} title={title} />
            {paragraphs.map((text) => (
              <Text key={text} selectable variant="callout">
                {text}
              </Text>
            ))}
          </Card>
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md } });
