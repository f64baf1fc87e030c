import { useMemo, useState, type ReactElement } from 'react';
import { SCALES, SCORE_KEYS, type ScoreKey } from '@/core/check-ins';
import { coverageText, markersOf, type Figures } from '@/core/figures';
import { joinDetails } from '@/core/wording';
import { OVERLAYS, shownOverlays, type Overlay } from '@/data/trends';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { CheckRow } from '@/ui/CheckRow';
import { useFormats } from '@/ui/formats';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { scoreChart } from './chart/charts';
import { ChartView } from './chart/ChartView';
import { overlaysOf } from './chart/overlays';
import type { Choice } from './ChoiceSheet';
import { ChooserCard } from './ChooserCard';
import { useOpenDay } from './open-day';
import { dotsInWords } from './wording';

/** One score over time, with what changed above it and the chosen overlays under it. */
export function ScoreCard({ figures, shown }: { figures: Figures; shown: Overlay[] }): ReactElement {
  const formats = useFormats();
  const save = useSave();
  const [key, setKey] = useState<ScoreKey>('pain');
  const [isOverlaying, setOverlaying] = useState(false);
  const { scores, range, condition } = figures;
  const { zeroMeans, tenMeans, tenIsWorst } = SCALES[key];
  const { values, mean } = scores[key];

  const choiceOf = (score: ScoreKey): Choice<ScoreKey> => ({
    value: score,
    // A check-in's scores belong to no one condition.
    title: condition && score === 'pain' ? 'Overall pain' : SCALES[score].name,
    detail: joinDetails(
      scores[score].mean !== null && `Mean ${formats.number(scores[score].mean, 1)}`,
      coverageText(scores[score].values.length, range),
    ),
  });
  const chosen = choiceOf(key);
  const chart = useMemo(
    () => scoreChart({ name: chosen.title, color: tenIsWorst ? 'pain' : 'accent', values }, range, formats),
    [chosen.title, tenIsWorst, values, range, formats],
  );
  const markers = useMemo(() => markersOf(figures, formats), [figures, formats]);
  const overlays = useMemo(() => overlaysOf(figures, formats), [figures, formats]);
  const lanes = useMemo(
    () => OVERLAYS.flatMap((overlay) => (shown.includes(overlay) && overlays[overlay]) || []),
    [overlays, shown],
  );
  const show = (overlay: Overlay, isShown: boolean): Promise<unknown> =>
    save(async (tx) => {
      const others = (await shownOverlays.read(tx)).filter((other) => other !== overlay);
      await shownOverlays.write(tx, isShown ? [...others, overlay] : others);
    });

  return (
    <ChooserCard
      subject="Score"
      choices={SCORE_KEYS.map(choiceOf)}
      chosen={chosen}
      onChoose={setKey}
      aside={
        <Text variant="secondary">
          {mean !== null && (
            <>
              {'Mean '}
              <Text variant="secondary" color="ink" strong>
                {formats.number(mean, 1)}
              </Text>
              {' · '}
            </>
          )}
          {coverageText(values.length, range)}
        </Text>
      }
    >
      <ChartView
        chart={chart}
        height={140}
        lanes={lanes}
        markers={markers}
        caption={`0 = ${zeroMeans}, 10 = ${tenMeans}. ${dotsInWords(range, 'A gap is a day with no answer.')}`}
        actions={
          Object.values(overlays).some(Boolean) && (
            <Button
              label="Overlays"

              variant="neutral"
              onPress={() => setOverlaying(true)}
            />
          )
        }
        onOpenDay={useOpenDay()}
      />
      {isOverlaying && (
        <Sheet
          title="Overlays"
          subtitle="Drawn under the score, on the same dates"
          undimmed
          onClose={() => setOverlaying(false)}
        >
          {OVERLAYS.map((overlay) => {
            const name = overlays[overlay]?.name;
            return (
              name && (
                <CheckRow
                  key={overlay}
                  label={name}
                  value={shown.includes(overlay)}
                  onChange={(isShown) => void show(overlay, isShown)}
                />
              )
            );
          })}
        </Sheet>
      )}
    </ChooserCard>
  );
}
