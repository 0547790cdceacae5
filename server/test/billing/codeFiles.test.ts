import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { codesInFile } from '../../src/cli/codes/files';
import { labelsInFile } from '../../src/cli/codes/members';

const folder = await mkdtemp(join(tmpdir(), 'preflight-'));
afterAll(() => rm(folder, { recursive: true }));

async function csv(content) {
  await writeFile(join(folder, 'list.csv'), content);
  return join(folder, 'list.csv');
}

it.each([
  'Member\r\nLee Ann\nChen Bo\r\n',
  'Name\nLee, Ann\nChen, Bo\n',
  'Name of student,Course\nLee Ann,PPL\nChen Bo,IR\n',
  'Surname,Forename\nLee,Ann\nChen,Bo\n',
  'Name,Role\nLee Ann,Student\nChen Bo,Student\n',
  'Role,Name\nStudent,Lee Ann\nPilot,Chen Bo\n',
  'Customer,Phone\nLee Ann,555-0100\nChen Bo,555-0101\n',
  'Name,Home Airport\nLee Ann,Front Range\nChen Bo,Boulder City\n',
  'Spring class of 2027\n\nName;Role\nLee Ann;Student\nChen Bo;Student\n',
  'Members,\nName,Role\nLee Ann,Student\nName,Role\nChen Bo,Student\n',
  'Name\n-------\nLee Ann\nChen Bo\n',
  'Student,Instructor\nLee Ann,Jo March\nChen Bo,Sam Hill\n',
  'Instructor name,Student name\nJo March,Lee Ann\nJo March,Chen Bo\n',
  'Class list\nName\nLee Ann\nChen Bo\n',
  'Trainee,Instructor,Course name\nLee Ann,Jo March,Private Pilot\nChen Bo,Sam Hill,Instrument\n',
  'StudentName,Guardian name,Group name\nLee Ann,Lee Pat,A\nChen Bo,Chen Li,B\n',
  'School name:,Skyline\nName,Phone\nLee Ann,555\nChen Bo,556\n',
  'Lee Ann\nChen Bo\n',
  'Lee Ann,Student\nChen Bo,Instructor\n',
  '1\tStudent\tLee Ann\n2\tStudent\tChen Bo\n',
])('reads both members of %j', async (text) => {
  expect(await labelsInFile(await csv(text))).toEqual(['Lee Ann', 'Chen Bo']);
});

it.each([
  ['Kunde,Telefon\nAnn Lee,555\nBo Chen,556\n', /row 1, "Kunde, Telefon", may be a heading/],
  ['Given Person,Home Base\nAnn,KBJC\nBo,KAPA\n', /row 1, .* may be a heading/],
  ['Ann,Student\nBo,Instructor\nCy,Owner\n', /row 1, "Ann, Student", may be a heading/],
  ['Skyline Aviators\nAnn Lee,Student\nBo Chen,Student\n', /row 1, .* may be a heading/],
  ['Ann Lee,Student\nName,Role\nPat Fox,Student\n', /row 1, .* may be a heading/],
  ['Name,Role\nAnn Lee,Student\n\n,Student\n', /row 4, "Student", names no person/],
  ['Name,Dues\nAnn Lee,20\nTotal,20\n', /row 3, "Total, 20", names no person/],
  ['Student\nStudent\nStudent\n', /row 1, .* names no person/],
  ['Name\n"Ann\nBo\n', /row 2 has a quote/],
  ['Ann\nBo\nStudent\nCy\n', /row 1, "Ann", may be a heading/],
  ['Nombre Completo,Correo\nAnn Lee,ann@example.com\n', /row 1, .* may be a heading/],
  ['Name,Phone\nAnn Lee,555\nInstructors,\nJo March,556\n', /row 3, .* names no person/],
  ['Name Okafor\nAnn Lee\n', /row 1, .* may be a heading/],
  ['Skyline Aviation\nAnn Lee\n', /row 1, .* may be a heading/],
  ['Account Holder,Status\nAnn Lee,Active\nBo Chen,Active\n', /row 1, .* may be a heading/],
  ['Learner,Instructor name\nAnn Lee,Jo March\nBo Chen,Sam Hill\n', /row 1, .* may be a heading/],
  ['Ann Lee, Bo Chen, Cy Diaz\n', /row 1, .* may be a heading/],
  ['Name,Phone,Name,Phone\nAnn Lee,555,Bo Chen,556\n', /row 1, .* heads two lists/],
  ['Name,Role\nLee, Ann,Student\n', /row 2, .* more cells than the heading/],
  ['Name,Role\n"Ace" Lee,Student\nBo Chen,Student\n"Cy Diaz",Student\n', /row 2 has a quote/],
  ['Name,Role\nAnn Lee,Student\nName,Phone\nBo Chen,555\n', /row 3, .* names no person/],
  ['Name\nAnn Lee\nInstrument students\nBo Chen\n', /row 3, .* names no person/],
  ['Name,Phone\nAnn Lee,555\nPage 1 of 1,\n', /row 3, .* names no person/],
  ['Student Pilot,Ann Lee\nStudent Pilot,Bo Chen\nPrivate Pilot,Cy Diaz\n', /row 1, .* may be a/],
  ['Name\n', /no entries/],
  ['', /no entries/],
  [Buffer.from('Name\nZoë\n', 'latin1'), /Save it as "CSV UTF-8"/],
  [Buffer.from('\ufeffName\nAnn\n', 'utf16le'), /Save it as "CSV UTF-8"/],
])('refuses %j, and says why', async (content, message) => {
  await expect(labelsInFile(await csv(content))).rejects.toThrow(message);
});

it.each(['Name Okafor', 'Anna Name', 'Student Lee'])('loses no member called %s', async (name) => {
  for (const text of [`Name\n${name}\nBo Chen\n`, `${name},Student\nBo Chen,Student\n`]) {
    const labels = await labelsInFile(await csv(text));
    expect(labels).toEqual([expect.stringContaining(name), expect.stringContaining('Bo Chen')]);
  }
});

it('finds the names in a list that is all in lower case', async () => {
  const labels = await labelsInFile(await csv('ann lee,student\nbo chen,student\n'));
  expect(labels).toEqual(['ann lee', 'bo chen']);
});

it('gives every member of a list, or refuses it', async () => {
  const names = fc.shuffledSubarray(['Ann Lee', 'Bo', 'cy diaz', "Dee O'Neil", 'Eve Stone'], {
    minLength: 1,
  });
  const roles = fc.array(fc.constantFrom('Student', 'Member', 'Pilot', 'Guest', ''), {
    minLength: 5,
  });
  const top = fc.constantFrom([], [['Name', 'Role']], [['Students']], [['Wer', 'Was']]);
  await fc.assert(
    fc.asyncProperty(names, roles, top, fc.constantFrom(',', ';'), async (...drawn) => {
      const [people, jobs, above, separator] = drawn;
      const rows = [...above, ...people.map((name, at) => [name, jobs[at]])];
      const text = rows.map((row) => row.join(separator)).join('\n');
      const labels = await labelsInFile(await csv(text)).catch(() => people);
      expect(labels).toEqual(people.map((name) => expect.stringContaining(name)));
    }),
    { seed: 28, numRuns: 300 }
  );
});

it('takes no zip code, heading or role for what it is not', async () => {
  const read = async (text) => codesInFile(await csv(text), true);
  const codes = [{ code: 'AAAA-2222', label: 'Ann' }];
  expect(await read('Name,Zip code,Offer code\nAnn,80301,AAAA-2222\n')).toEqual(codes);
  expect(await read('AAAA-2222,Ann\nCCCC-3333,Student\n')).toHaveLength(2);
  await expect(read('Voucher\nAAAA-2222\n')).rejects.toThrow('row 1, "Voucher", has no code');
  await expect(read('Ann Lee,Student\n')).rejects.toThrow('has no code');
});
