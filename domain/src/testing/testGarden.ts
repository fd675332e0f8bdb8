import { derivedId } from '../common/ids';
import { GardenIndex } from '../records/gardenIndex';
import type { NewFieldsOf, RecordOf, RecordType } from '../records/record';
import type { EditContext } from '../rules/checkDraft';
import { applyEdit } from '../sync/applyEdit';
import type { Revision } from '../sync/draft';
import { add, type Change } from '../sync/edit';

/** A garden for tests, which changes only through edits that pass the rules. */
export class TestGarden extends GardenIndex {
  context: EditContext = { today: '2026-12-01', isMember: true };
  private ticks = 0;

  /** A fresh id each time, and the same ones on every run. */
  newId = (): string => derivedId('test', this.ticks++);

  edit(...changes: Change[]): Revision[] {
    const at = new Date(Date.parse(this.context.today) + this.ticks);
    const edit = { id: this.newId(), at: at.toISOString(), changes };
    const revisions = applyEdit(this, edit, this.context);
    for (const { after } of revisions) this.put(after);
    return revisions;
  }

  add<Type extends RecordType>(
    type: Type,
    fields: NewFieldsOf<Type>
  ): RecordOf<Type> {
    const id = this.newId();
    this.edit(add(type, id, fields));
    return this.lookUp(id) as RecordOf<Type>;
  }

  /** The record as it stands now, deleted or not. */
  latest<Type extends RecordType>({ id }: RecordOf<Type>): RecordOf<Type> {
    return this.lookUp(id) as RecordOf<Type>;
  }
}
