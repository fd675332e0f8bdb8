import { LAST_YEAR } from '@dahlia/domain/common/days';
import {
  matchKey,
  nameSchema,
  shortTextSchema,
} from '@dahlia/domain/common/text';
import {
  type Form,
  FORMS,
  SIZE_CLASSES,
  traitFields,
} from '@dahlia/domain/library/variety';
import { z } from 'zod';

/** Dahlias were bred long before any garden that the app records. */
const FIRST_INTRODUCTION = 1790;

/** The societies' own forms, which are finer than ours. */
const SOCIETY_FORMS: Record<string, Form> = {
  'Formal decorative': 'decorative',
  'Informal decorative': 'decorative',
  'Straight cactus': 'cactus',
  'Incurved cactus': 'cactus',
  'Miniature ball': 'ball',
  'Mignon single': 'single',
  Laciniated: 'other',
  Fimbriated: 'other',
  Stellar: 'other',
  Peony: 'other',
  Orchid: 'other',
  Orchette: 'other',
  'Novelty open': 'other',
  'Novelty fully double': 'other',
};

const FORM_BY_KEY = new Map<string, { form: Form; formName: string | null }>([
  ...FORMS.map(form => [matchKey(form), { form, formName: null }] as const),
  ...Object.entries(SOCIETY_FORMS).map(
    ([formName, form]) => [matchKey(formName), { form, formName }] as const
  ),
  ['collerette', { form: 'collarette', formName: null }],
  ['pompom', { form: 'pompon', formName: null }],
]);

/** What lists write where they know nothing, besides a dash. */
const UNKNOWN = new Set(['', 'na', 'null', 'none', 'unknown']);

const fact = <Schema extends z.ZodType<unknown, string>>(schema: Schema) =>
  z.preprocess(
    (cell: string) => (UNKNOWN.has(matchKey(cell)) ? null : cell),
    schema.nullable()
  );

const yearMessage = `Use a year from ${FIRST_INTRODUCTION} to ${LAST_YEAR}.`;

/** One row of a variety list, from its cells. Null is a fact it does not give. */
export const entrySchema = z
  .object({
    name: nameSchema.refine(
      name => name === '' || matchKey(name) !== '',
      'A name needs a letter or a digit.'
    ),
    form: fact(
      z
        .string()
        .refine(
          cell => FORM_BY_KEY.has(matchKey(cell)),
          `Use one of ${FORMS.join(', ')}.`
        )
        .transform(cell => FORM_BY_KEY.get(matchKey(cell)))
    ),
    colors: fact(
      z
        .string()
        .transform((cell): string[] | undefined =>
          [...new Set(cell.toLowerCase().split(/\s*[;,/|]\s*/))].filter(Boolean)
        )
        .pipe(traitFields.colors)
    ),
    sizeClass: fact(
      z
        .string()
        .overwrite(matchKey)
        .pipe(z.enum(SIZE_CLASSES, `Use one of ${SIZE_CLASSES.join(', ')}.`))
    ),
    hybridizer: fact(shortTextSchema),
    year: fact(
      z
        .string()
        .transform(Number)
        .pipe(
          z
            .int(yearMessage)
            .min(FIRST_INTRODUCTION, yearMessage)
            .max(LAST_YEAR, yearMessage)
        )
    ),
  })
  .transform(({ form, ...entry }) => ({
    ...entry,
    form: form?.form ?? null,
    formName: form?.formName ?? null,
  }));
export type Entry = z.output<typeof entrySchema>;

export const FACTS = [
  'form',
  'colors',
  'sizeClass',
  'hybridizer',
  'year',
] as const;
export type Fact = (typeof FACTS)[number];
