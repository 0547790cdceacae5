import { expect, it } from 'vitest';
import { checklistFields, checklistForm, checksAfterEdit } from '../../src/checklists';

const item = (id, phase, order, text = id) => ({ id, phase, text, order });
const checklist = {
  id: 'c',
  name: 'Trainer',
  items: [item('flaps', 'Takeoff', 2), item('oil', 'Preflight', 1), item('fuel', 'Preflight', 0)],
};

it('numbers items in the order that the form has them, and drops blank ones', () => {
  const fields = checklistFields(checklist);
  fields.phases.reverse();
  fields.phases[0].items.push({ id: 'blank', text: ' ' });
  expect(checklistForm.parse(fields).items).toEqual([
    item('flaps', 'Takeoff', 0),
    item('fuel', 'Preflight', 1),
    item('oil', 'Preflight', 2),
  ]);
});

it('names what is missing', () => {
  const { error } = checklistForm.safeParse({ name: '', phases: [{ name: '', items: [] }] });
  expect(error.issues.map(({ message }) => message)).toEqual([
    'Name the checklist.',
    'Name the phase.',
    'Add an item, or remove this phase.',
  ]);
});

it('keeps the check on a moved item, but not on a reworded or removed one', () => {
  const edited = {
    ...checklist,
    items: [item('oil', 'Start', 0), item('fuel', 'Start', 1, 'Fuel on both')],
  };
  expect(checksAfterEdit(checklist, edited, ['fuel', 'oil', 'flaps'])).toEqual(['oil']);
});

it('refuses two phases of one name, which would become one', () => {
  const phase = (name) => ({ name, items: [{ id: name, text: 'Brakes' }] });
  const { error } = checklistForm.safeParse({
    name: 'Normal',
    phases: ['Taxi', 'Run-up', 'taxi '].map(phase),
  });
  expect(error.issues).toMatchObject([
    { path: ['phases', 2, 'name'], message: 'Another phase has this name.' },
  ]);
});
