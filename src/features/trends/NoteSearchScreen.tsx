import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement } from 'react';
import { excerptOf, noteSearch, type Note } from '@/core/search';
import { countOf } from '@/core/wording';
import { readNotes } from '@/data/notes';
import { useRead } from '@/state/read';
import { useNavigator, type ScreenProps } from '@/state/routes';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { usePaged } from '@/ui/paged';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

const RESULTS_AT_FIRST = 15;

function Results({ notes, query }: { notes: Note[]; query: string }): ReactElement {
  const formats = useFormats();
  const navigator = useNavigator();
  const { shown, more } = usePaged(notes, RESULTS_AT_FIRST);

  function open({ kind, id, date }: Note): void {
    if (kind === 'record') navigator.navigate('Record', { id });
    else if (kind === 'question') navigator.navigate('Questions');
    else navigator.navigate('Day', { date });
  }

  return (
    <Card list>
      {shown.map((note) => (
        <ListRow
          key={`${note.kind}/${note.id}`}
          title={`${formats.fullDate(note.date)} · ${note.subject}`}
          detail={excerptOf(note.text, query)}
          onPress={() => open(note)}
        />
      ))}
      {more}
    </Card>
  );
}

/** With nothing typed, it lists everything that was written, latest first. */
export function NoteSearchScreen({ navigation }: ScreenProps<'NoteSearch'>): ReactElement {
  const [query, setQuery] = useState('');
  const notes = useRead(readNotes);
  const search = useMemo(() => notes && noteSearch(notes), [notes]);
  const found = search?.(query);
  return (
    <Screen
      title="Notes"
      onBack={navigation.goBack}
      toolbar={
        <TextField
          label="Search notes"
          hideLabel
          placeholder="Search notes, records and questions"
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChange={setQuery}
        />
      }
    >
      {found && notes && notes.length > 0 && (
        <Text variant="secondary" aria-live="polite" style={{ paddingHorizontal: 4 }}>
          {query.trim() ? countOf(found.length, 'match', 'matches') : 'Latest first'}
        </Text>
      )}
      {notes?.length === 0 ? (
        <EmptyState
          icon={NotebookPen}
          title="No notes yet"
          message="Add one to a check-in, a dose or a record"
        />
      ) : found?.length === 0 ? (
        <EmptyState icon={Search} title="No notes match" message="Try another word" />
      ) : (
        found && <Results notes={found} query={query} />
      )}
    </Screen>
  );
}
