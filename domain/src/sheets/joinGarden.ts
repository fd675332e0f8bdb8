import { Refusal } from '../common/refusal';
import { matchKey } from '../common/text';
import { plantName } from '../garden/plantFacts';
import { survivorOf } from '../records/merged';
import { fieldsByName } from '../records/fieldsByName';
import type { Plant } from '../records/record';
import { find, type Garden } from '../records/view';
import { dateOnlyIdOf } from './admit';
import type { NameMatch } from './protocol';
import {
  answerTo,
  isKnown,
  quoted,
  type ImportTerms,
  type Proposal,
} from './reading';
import { nameKeyOf, type SheetPlant } from './sheetPlant';
import type { Work } from './table';

/** Plants by each name that they go by. Null where several share a name. */
function plantsByName(garden: Garden): Map<string, Plant | null> {
  const plants = new Map<string, Plant | null>();
  for (const plant of garden.all('plant')) {
    const code = find(garden, 'seedling', plant.fields.seedlingId)?.fields.code;
    const names = [plantName(garden, plant), ...(code ? [code] : [])];
    for (const key of new Set(names.map(nameKeyOf)))
      plants.set(key, plants.has(key) ? null : plant);
  }
  return plants;
}

/** The plant that an earlier import gave these rows to, though since renamed. */
function earlierPlantOf(plant: SheetPlant, terms: ImportTerms) {
  if (isKnown(terms, plant.id)) return survivorOf(terms.garden, plant.id);
  const entry = plant.entries.find(({ id }) => isKnown(terms, id));
  const record = entry && terms.garden.lookUp(entry.id);
  return record && String(fieldsByName(record).plantId);
}

/** A season that was also recorded in the app would otherwise count twice. */
function recordedByHand(
  garden: Garden,
  plantId: string,
  { entries }: SheetPlant
) {
  const ours = new Set(entries.flatMap(({ id }) => [id, dateOnlyIdOf(id)]));
  const slots = new Set(
    garden
      .referrers(plantId)
      .filter(({ id }) => !ours.has(id))
      .map(record => `${record.type} ${fieldsByName(record).year}`)
  );
  return ({ type, fields }: Proposal) =>
    fields.year !== undefined && slots.has(`${type} ${fields.year}`);
}

/** Gives each name its plant, old or new, and its Library variety. */
export function* joinGarden(
  plants: ReadonlyMap<string, SheetPlant>,
  terms: ImportTerms,
  assumptions: Set<string>
): Work<{ names: NameMatch[]; proposals: Proposal[] }> {
  const { garden, library, mapping } = terms;
  const ownPlants = plantsByName(garden);
  const varieties = new Map([...library.values()].map(each => [each.id, each]));
  const names: NameMatch[] = [];
  const proposals: Proposal[] = [];

  for (const [key, plant] of plants) {
    const { name, from } = plant;
    const exact = library.get(matchKey(name)) ?? null;
    const link = answerTo(mapping.links, name);
    const variety =
      link === undefined ? exact : link === null ? null : varieties.get(link);
    if (variety === undefined)
      throw new Refusal(
        'invalid',
        `The Library has no such variety for ${quoted(name)}.`
      );
    const oldId = earlierPlantOf(plant, terms) ?? ownPlants.get(key)?.id;
    const plantId = oldId ?? plant.id;
    names.push({
      name,
      variety,
      suggestion: variety ? null : exact,
      inGarden: Boolean(oldId),
    });

    const fields = { ...plant.ownFields(), varietyId: variety?.id ?? null };
    proposals.push({ type: 'plant', id: plantId, fields, from });
    if (oldId)
      assumptions.add(
        'Plants that you already have keep their own name, look and notes.'
      );
    const isRecorded = oldId
      ? recordedByHand(garden, oldId, plant)
      : () => false;
    for (const entry of plant.entries) {
      if (isKnown(terms, entry.id) || !isRecorded(entry))
        proposals.push({ ...entry, fields: { ...entry.fields, plantId } });
      else
        assumptions.add(
          `${name} already has a ${entry.type === 'digRecord' ? 'dig' : 'planting'} in ${entry.fields.year}, so row ${entry.from.row} adds no other.`
        );
    }
    yield;
  }
  return { names, proposals };
}
