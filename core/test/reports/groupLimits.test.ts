import { describe, expect, it } from 'vitest';
import { taf } from './support';

const isRead = (group) => {
  const { unread, repaired } = taf(group);
  return unread.length === 0 && repaired.length === 0;
};

describe('the limits of the commonest groups', () => {
  it.each([
    ['36010KT', '36110KT'],
    ['270299KT', '270300KT'],
    ['27050GP299KT', '27050G300KT'],
    ['E27010G20MPS', '27010G20G30MPS'],
    ['0475', '0525'],
    ['9999NDV', '9998'],
    ['P100SM', 'P1001SM'],
    ['VV///', 'VV//'],
    ['BKN020CB.', 'BKN020XX'],
    ['+FZRASNPLGS', '+FZRASNPLGSDZ'],
    ['VCBLSN', 'VCSNBL'],
    ['FM061459', 'FM061460'],
    ['TEMPO 0614/0624', 'TEMPO 0614/0625'],
    ['PROB50 INTER 0614/0616', 'PROB60 INTER 0614/0616'],
  ])('reads %s but not %s', (within, beyond) => {
    expect(isRead(within)).toBe(true);
    expect(isRead(beyond)).toBe(false);
  });
});
