import type { Variety } from '../library/variety';
import { linksOf } from './links';
import type { GardenRecord, RecordOf, RecordType } from './record';
import type { Garden } from './view';

const NONE: readonly GardenRecord[] = [];

/** Records filed under keys. A key's list is the same array until it changes. */
class Shelves {
  private readonly members = new Map<string, Map<string, GardenRecord>>();
  private readonly lists = new Map<string, readonly GardenRecord[]>();

  add(key: string, record: GardenRecord): void {
    const shelf = this.members.get(key);
    if (shelf) shelf.set(record.id, record);
    else this.members.set(key, new Map([[record.id, record]]));
    this.lists.delete(key);
  }

  remove(key: string, id: string): void {
    this.members.get(key)?.delete(id);
    this.lists.delete(key);
  }

  size(key: string): number {
    return this.members.get(key)?.size ?? 0;
  }

  list(key: string): readonly GardenRecord[] {
    let list = this.lists.get(key);
    if (!list) {
      const shelf = this.members.get(key);
      if (!shelf) return NONE;
      list = Array.from(shelf.values());
      this.lists.set(key, list);
    }
    return list;
  }
}

/**
 * A garden in memory. Records and lists keep their identity until they change,
 * so whatever is derived from them can be remembered by identity.
 */
export class GardenIndex implements Garden {
  private readonly records = new Map<string, GardenRecord>();
  private readonly varieties = new Map<string, Variety>();
  private readonly byType = new Shelves();
  private readonly byTarget = new Shelves();

  constructor(
    records: Iterable<GardenRecord> = [],
    varieties: Iterable<Variety> = []
  ) {
    for (const record of records) this.put(record);
    for (const variety of varieties) this.putVariety(variety);
  }

  put(record: GardenRecord): void {
    this.forget(record.id);
    this.records.set(record.id, record);
    if (record.deleted) return;
    this.byType.add(record.type, record);
    for (const link of linksOf(record)) this.byTarget.add(link.id, record);
  }

  forget(id: string): void {
    const record = this.records.get(id);
    if (!record) return;
    this.records.delete(id);
    this.byType.remove(record.type, id);
    for (const link of linksOf(record)) this.byTarget.remove(link.id, id);
  }

  putVariety(variety: Variety): void {
    this.varieties.set(variety.id, variety);
  }

  lookUp(id: string): GardenRecord | undefined {
    return this.records.get(id);
  }

  referrers(id: string): readonly GardenRecord[] {
    return this.byTarget.list(id);
  }

  count(type: RecordType): number {
    return this.byType.size(type);
  }

  all<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
    return this.byType.list(type) as readonly RecordOf<Type>[];
  }

  variety(id: string | null): Variety | undefined {
    return id ? this.varieties.get(id) : undefined;
  }
}
