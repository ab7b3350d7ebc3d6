import { arrange, layOutBoard, nearestIn, zoomOn, type Size } from '@hoops/core/lineup/layout.ts';
import { startersOf } from '@hoops/core/lineup/lineup.ts';
import type { Tapped } from '@hoops/core/lineup/taps.ts';
import { POSITIONS } from '@hoops/core/player/terms.ts';
import type { CoachedTeam } from '@hoops/core/teams/team.ts';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDrag, type Landing } from '@/hooks/lineup/useDrag';
import type { LineupEditor } from '@/hooks/lineup/useLineupEditor';
import { useLineupWords } from '@/hooks/lineup/useLineupWords';
import { lineupStrings } from '@/i18n/lineup';
import { useStrings } from '@/i18n/strings';
import { Bench } from './Bench';
import { CarriedToken } from './CarriedToken';
import { Floor } from './Floor';
import { ProfilePanel } from './ProfilePanel';
import { Spot } from './Spot';
import { Starter } from './Starter';

/** Profile, court and bench, filling a space of the given size. */
export function Board({
  team,
  editor,
  width,
  height,
}: Size & { team: CoachedTeam; editor: LineupEditor }): ReactElement {
  const t = useStrings(lineupStrings);
  const { roster } = team;
  const { lineup, selected, lastMove } = editor;
  const words = useLineupWords(roster);
  const layout = useMemo(() => layOutBoard({ width, height }), [width, height]);
  const { bench, seating, homes } = useMemo(() => arrange(layout, roster, lineup), [layout, roster, lineup]);
  const starters = startersOf(lineup, roster);

  const [drag, carriedId] = useDrag(({ entryId, over, tapped }, scrolled): Landing => {
    if (tapped) editor.tap({ entryId });
    const after = over === null ? lineup : editor.move(entryId, over);
    const home = arrange(layout, roster, after).homes[entryId] ?? layout.bench;
    if (after.includes(entryId)) return { ...home, scale: zoomOn(layout.court) };
    return { ...nearestIn(seating.view, { x: home.x - scrolled.x, y: home.y - scrolled.y }), scale: 1 };
  });
  useLayoutEffect(() => drag.homes.set(homes), [drag, homes]);
  const carried = roster.find(({ id }) => id === carriedId);

  // One function for good, so that a move renders only the tokens that it concerns.
  const latestTap = useRef(editor.tap);
  useLayoutEffect(() => void (latestTap.current = editor.tap));
  const onTap = useCallback((tapped: Tapped) => latestTap.current(tapped), []);

  const selectedId = selected && 'entryId' in selected ? selected.entryId : undefined;
  const selectedSpot = selected && 'spot' in selected ? selected.spot : lineup.indexOf(selectedId ?? '');
  const done = lastMove && words.move(lastMove);
  useEffect(() => {
    if (done) AccessibilityInfo.announceForAccessibility(done);
  }, [done]);

  function hint(): string {
    if (selectedId) return t('pickSpot', { name: words.shortName(selectedId) });
    return selected ? t('pickPlayer', { spot: POSITIONS[selectedSpot]! }) : (done ?? t('dragHint'));
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <ProfilePanel team={team} lineup={lineup} layout={layout} carry={drag.carry} words={words} />
      <Floor box={layout.court} />
      {POSITIONS.map((position, index) => (
        <Spot
          key={position}
          {...{ index, layout, drag, onTap }}
          entryId={lineup[index] ?? null}
          label={words.spot(position, starters[index] ?? null)}
          selected={index === selectedSpot}
          vacant={!lineup[index] || lineup[index] === carriedId}
          inviting={selectedId !== undefined}
        />
      ))}
      <Bench {...{ layout, drag, words, onTap, seating, selectedId, carriedId }} players={bench} hint={hint()} />
      <View style={styles.starters}>
        {roster.map((entry) => {
          const index = lineup.indexOf(entry.id);
          return index < 0 ? null : (
            <Starter
              key={entry.id}
              {...{ entry, index, layout }}
              name={words.shortName(entry.id)}
              over={drag.over}
              selected={entry.id === selectedId}
              carried={entry.id === carriedId}
            />
          );
        })}
      </View>
      {carried && <CarriedToken drag={drag} player={carried} name={words.shortName(carried.id)} />}
    </View>
  );
}

const styles = StyleSheet.create({ starters: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
