export interface ChecklistItem {
  id: string;
  phase: string;
  text: string;
  order: number;
}

export interface Checklist {
  id: string;
  name: string;
  items: ChecklistItem[];
}

export interface Phase {
  name: string;
  items: ChecklistItem[];
}

/** Items in their order, under each phase that they pass through. */
export function phasesOf({ items }: Checklist): Phase[] {
  const phases: Phase[] = [];
  for (const item of [...items].sort((a, b) => a.order - b.order)) {
    const last = phases[phases.length - 1];
    if (last?.name === item.phase) last.items.push(item);
    else phases.push({ name: item.phase, items: [item] });
  }
  return phases;
}

/** The checks that outlast an edit. A reworded item has not been done yet. */
export function checksAfterEdit(before: Checklist, after: Checklist, checked: string[]): string[] {
  const textOf = ({ items }: Checklist, id: string) => items.find((item) => item.id === id)?.text;
  return checked.filter((id) => textOf(after, id) === textOf(before, id));
}
