import { useFocusEffect } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import Volume from 'lucide-react-native/icons/volume-2';
import { useCallback, useId } from 'react';
import { IconButton } from '../../ui';
import { useUsersLanguage } from '../voice/language';
import { readAloud, silence, useReading } from '../voice/reading';
import { sentencesIn } from '../voice/sentences';
import { useReadAnswer } from '../voice/use-read-answer';

function ReadingButton({ id, onRead }: { id: string; onRead: () => void }) {
  const isReading = useReading((reading) => reading.id === id);
  useFocusEffect(useCallback(() => () => silence(id), [id]));
  return (
    <IconButton
      quiet
      icon={isReading ? Square : Volume}
      label={isReading ? 'Stop reading' : 'Read aloud'}
      onPress={isReading ? () => silence() : onRead}
    />
  );
}

export function ReadAnswerAloud({ id }: { id: string }) {
  const read = useReadAnswer();
  return <ReadingButton id={id} onRead={() => read(id)} />;
}

interface Props {
  wordsOf: () => string;
  /** A BCP 47 tag, for words that are not in the user's language. */
  language?: string;
}

/** For plain text. */
export function ReadAloud({ wordsOf, language }: Props) {
  const id = useId();
  const usual = useUsersLanguage();
  function read() {
    const sentences = sentencesIn(wordsOf()).map((text) => ({ text }));
    readAloud(id, { language: language ?? usual(), current: () => ({ sentences, isGrowing: false }) });
  }
  return <ReadingButton id={id} onRead={read} />;
}
