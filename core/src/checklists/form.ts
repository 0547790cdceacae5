import { z } from 'zod';
import { textField } from '../input';
import { phasesOf, type Checklist } from './checklist';

const MAX_ITEMS = 300;

const phase = z.object({
  name: textField(60, 'Name the phase.'),
  items: z
    .array(
      z.object({
        id: z.string(),
        text: textField(200).overwrite((text) => text.replace(/\s*\n\s*/g, ' ')),
      })
    )
    .transform((items) => items.filter(({ text }) => text !== ''))
    .refine((items) => items.length > 0, 'Add an item, or remove this phase.'),
});

export const checklistForm = z
  .object({
    name: textField(60, 'Name the checklist.'),
    phases: z
      .array(phase)
      .min(1, 'Add a phase.')
      .refine(
        (phases) => phases.flatMap(({ items }) => items).length <= MAX_ITEMS,
        `A checklist holds up to ${MAX_ITEMS} items.`
      )
      .superRefine((phases, context) => {
        // Items are stored under their phase's name, so two of one name would become one.
        const names = phases.map(({ name }) => name.toLowerCase());
        names.forEach((name, index) => {
          const message = 'Another phase has this name.';
          if (name && names.indexOf(name) < index)
            context.addIssue({ code: 'custom', path: [index, 'name'], message });
        });
      }),
  })
  .transform(({ name, phases }): Omit<Checklist, 'id'> => ({
    name,
    items: phases
      .flatMap(({ name: phase, items }) => items.map((item) => ({ ...item, phase })))
      .map((item, order) => ({ ...item, order })),
  }));

export type ChecklistFields = z.input<typeof checklistForm>;

export const checklistFields = (checklist: Checklist): ChecklistFields => ({
  name: checklist.name,
  phases: phasesOf(checklist).map(({ name, items }) => ({
    name,
    items: items.map(({ id, text }) => ({ id, text })),
  })),
});
