import {
  checkEntry,
  editCross,
  entryOfCross,
  fieldsOfEntry,
  newCrossEntry,
  type CrossEntry,
} from '@dahlia/domain/breeding/crosses';
import type { ParentRef } from '@dahlia/domain/breeding/parents';
import type { Variety } from '@dahlia/domain/library/variety';
import type { Cross } from '@dahlia/domain/records/record';
import { add } from '@dahlia/domain/sync/edit';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/services/ids';
import { useEditForm } from './useEditForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useToday } from './useToday';

export type CrossFormState = ReturnType<typeof useCrossForm>;

export function useCrossForm(cross?: Cross, seedParent?: ParentRef) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [initial] = useState(() =>
    cross ? entryOfCross(cross) : newCrossEntry(today, seedParent)
  );
  /** Parents picked from the Library, which the garden does not know yet. */
  const [varieties, setVarieties] = useState<Variety[]>([]);
  const [crossId, setCrossId] = useState(newId);
  const addsAnother = useRef(false);

  const { form, control, isDirty, submit } = useEditForm<CrossEntry>({
    initial,
    toEdit(entry) {
      checkEntry(entry);
      const change = cross
        ? editCross(cross, initial, entry)
        : add('cross', crossId, fieldsOfEntry(entry));
      return { label: t('crosses.saved'), changes: [change], varieties };
    },
    onSaved(_saved, { seedParentId, crossedOn, year, isBought }) {
      if (cross) return leave();
      if (!addsAnother.current) {
        return leave(() =>
          navigation.dispatch(StackActions.replace('Cross', { crossId }))
        );
      }
      setCrossId(newId());
      form.reset({ ...initial, seedParentId, crossedOn, year, isBought });
    },
  });
  const leave = useLeaveGuard(isDirty);

  return {
    form,
    control,
    varieties,
    noteVariety: (variety: Variety) => setVarieties(all => [...all, variety]),
    save(another: boolean) {
      addsAnother.current = another;
      return submit();
    },
  };
}
