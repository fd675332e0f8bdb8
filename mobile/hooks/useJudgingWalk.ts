import {
  nextToJudge,
  startOfWalk,
  walkOf,
  walkYears,
  withinReach,
} from '@dahlia/domain/breeding/judging';
import { seedlingSummaries } from '@dahlia/domain/breeding/seedlingSummaries';
import type { Judgment } from '@dahlia/domain/breeding/verdicts';
import { useMemo, useRef, useState } from 'react';
import { giveVerdict } from '@/stores/breeding/verdicts';
import type { SavedEdit } from '@/stores/garden/saveEdit';
import { useGarden } from './useGarden';
import { useToday } from './useToday';

export type Walk = ReturnType<typeof useJudgingWalk>;

interface Given {
  id: string;
  saved: SavedEdit;
  /** Reasons added to it since, latest first. */
  amendments: SavedEdit[];
}

/** One year's seedlings in the order of their codes, and the place in them. */
export function useJudgingWalk() {
  const today = useToday();
  const all = seedlingSummaries(useGarden());
  const years = useMemo(() => walkYears(all, today), [all, today]);
  const [chosenYear, setYear] = useState<number>();
  const year = years.find(each => each === chosenYear) ?? years[0];
  const seedlings = useMemo(
    () => (year ? walkOf(all, year, today) : []),
    [all, year, today]
  );
  const [currentId, goTo] = useState<string>();
  const [given, setGiven] = useState<Given[]>([]);
  const isSaving = useRef(false);

  const current =
    seedlings.find(each => each.id === currentId) ??
    startOfWalk(seedlings, today);
  const index = current ? seedlings.indexOf(current) : -1;
  const last = given.at(-1);

  function jumpTo(id: string) {
    setYear(all.find(each => each.id === id)?.year);
    goTo(id);
  }

  return {
    years,
    year,
    seedlings,
    current,
    last,
    judgedToday: seedlings.filter(each => each.judgedOn === today),
    setYear,
    goTo,
    jumpTo,
    reachable: () => (year ? withinReach(all, year, today) : []),
    step: (by: 1 | -1) =>
      goTo(seedlings.at((index + by) % seedlings.length)?.id),

    async give(verdict: Judgment) {
      if (!current || isSaving.current) return;
      isSaving.current = true;
      const saved = await giveVerdict([current], verdict);
      isSaving.current = false;
      if (!saved) return;
      setGiven(earlier => [
        ...earlier,
        { id: current.id, saved, amendments: [] },
      ]);
      goTo(nextToJudge(seedlings, index, today)?.id);
    },

    amend(saved: SavedEdit) {
      if (!last) return;
      const amended = { ...last, amendments: [saved, ...last.amendments] };
      setGiven(earlier => [...earlier.slice(0, -1), amended]);
    },

    async undo() {
      if (!last) return;
      setGiven(earlier => earlier.slice(0, -1));
      // An undo spares a verdict that has changed, so its reasons go first.
      for (const edit of [...last.amendments, last.saved]) await edit.undo();
      jumpTo(last.id);
    },
  };
}
