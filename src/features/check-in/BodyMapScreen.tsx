import List from 'lucide-react-native/icons/list';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  BODY_VIEWS,
  placeName,
  regionName,
  REGIONS_IN_VIEW,
  type BodyView,
  type MarkedPlace,
  type Region,
} from '@/core/body';
import { capitalised, joinDetails } from '@/core/wording';
import { readMarksBefore, readPainMarks, savePainMarks } from '@/data/check-ins';
import { useToday } from '@/state/moment';
import { useRead } from '@/state/read';
import { dateParam, type ScreenProps } from '@/state/routes';
import { useSave } from '@/state/save';
import { BodyFigure } from '@/ui/BodyFigure';
import { figureLabel } from '@/ui/BodyPair';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFormats } from '@/ui/formats';
import { ListRow } from '@/ui/ListRow';
import { useMeasured } from '@/ui/measured';
import { Row } from '@/ui/Row';
import { ScorePin } from '@/ui/ScorePin';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { Stack } from '@/ui/Stack';
import { marksInWords } from './mark-wording';
import { MarkSheet } from './MarkSheet';

const TALLEST_FIGURE = 520;
const SHORTEST_FIGURE = 400;
/** What the header, the footer and the card's padding take. */
const AROUND_THE_FIGURE = 190;
const VIEWS = BODY_VIEWS.map((view) => ({ value: view, label: capitalised(view) }));

export function BodyMapScreen({ navigation, route }: ScreenProps<'BodyMap'>): ReactElement {
  const today = useToday();
  const formats = useFormats();
  const save = useSave();
  const date = dateParam(route.params.date) ?? today;
  const marks = useRead(readPainMarks, date) ?? [];
  const earlier = useRead(readMarksBefore, date) ?? [];
  const [view, setView] = useState<BodyView>('front');
  const [isList, setList] = useState(false);
  const [editing, setEditing] = useState<MarkedPlace | null>(null);
  const { width, onLayout } = useMeasured();
  const room = useWindowDimensions().height - AROUND_THE_FIGURE;
  const height = Math.min(TALLEST_FIGURE, Math.max(SHORTEST_FIGURE, room));

  const inView = marks.filter((mark) => mark.view === view);
  const markOn = (region: Region): MarkedPlace | undefined => inView.find((mark) => mark.region === region);
  const edit = (region: Region): void =>
    setEditing(markOn(region) ?? { date, view, region, intensity: null, kind: null });
  const repeatEarlier = (): void =>
    void save(
      (tx) =>
        savePainMarks(
          tx,
          earlier.map((mark) => ({ ...mark, date })),
        ),
      { toast: 'Areas marked' },
    );

  return (
    <>
      <Screen
        title="Body map"
        subtitle={date === today ? 'Tap where you feel it' : formats.relativeDay(date, today)}
        onBack={navigation.goBack}
        actions={
          <Button
            label={isList ? 'Show the figure' : 'Show as a list'}
            icon={isList ? PersonStanding : List}
            iconOnly
            onPress={() => setList(!isList)}
          />
        }
        footer={
          <Row wrap={false}>
            <Stack grow>
              <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
            </Stack>
            <Button label="Done" onPress={navigation.goBack} />
          </Row>
        }
      >
        {isList ? (
          <Card list>
            {REGIONS_IN_VIEW[view].map((region) => (
              <ListRow
                key={region}
                title={regionName(region)}
                value={markOn(region) && joinDetails('Marked', markOn(region)?.intensity?.toString())}
                onPress={() => edit(region)}
              />
            ))}
          </Card>
        ) : (
          <Card style={{ paddingHorizontal: 0 }}>
            <View onLayout={onLayout} style={{ height, alignItems: 'center', justifyContent: 'center' }}>
              {width > 0 && (
                <BodyFigure
                  view={view}
                  marks={inView}
                  label={figureLabel(view, inView)}
                  maxWidth={width}
                  maxHeight={height}
                  onPressRegion={edit}
                />
              )}
            </View>
          </Card>
        )}
        {marks.length + earlier.length > 0 && (
          <Card list>
            {marks.length === 0 && (
              <ListRow
                icon={Repeat}
                title="Same areas as last time"
                detail={marksInWords(earlier)}
                onPress={repeatEarlier}
              />
            )}
            {marks.map((mark) => (
              <Row key={mark.id} gap="cards" wrap={false}>
                {mark.intensity !== null && (
                  <View aria-hidden>
                    <ScorePin score={mark.intensity} />
                  </View>
                )}
                <Stack grow>
                  <ListRow
                    title={placeName(mark.region, mark.view)}
                    value={mark.kind && capitalised(mark.kind)}
                    spokenLabel={marksInWords([mark])}
                    onPress={() => setEditing(mark)}
                  />
                </Stack>
              </Row>
            ))}
          </Card>
        )}
      </Screen>
      {editing && <MarkSheet mark={editing} saved={marks} onClose={() => setEditing(null)} />}
    </>
  );
}
