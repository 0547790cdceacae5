import { z } from 'zod';

export const checklistSchema = z.object({
  id: z.string(),
  name: z.string(),
  items: z.array(
    z.object({ id: z.string(), phase: z.string(), text: z.string(), order: z.number() })
  ),
});

export type Checklist = z.infer<typeof checklistSchema>;
export type ChecklistItem = Checklist['items'][number];

/** The items in order, grouped by phase. */
export function phasesOf({ items }: Checklist) {
  const phases: { name: string; items: ChecklistItem[] }[] = [];
  for (const item of [...items].sort((a, b) => a.order - b.order)) {
    const last = phases[phases.length - 1];
    if (last?.name === item.phase) last.items.push(item);
    else phases.push({ name: item.phase, items: [item] });
  }
  return phases;
}

/** The items that stay checked after an edit. A reworded item is unchecked. */
export function checksAfterEdit(before: Checklist, after: Checklist, checked: string[]): string[] {
  const textOf = ({ items }: Checklist, id: string) => items.find((item) => item.id === id)?.text;
  return checked.filter((id) => textOf(after, id) === textOf(before, id));
}
