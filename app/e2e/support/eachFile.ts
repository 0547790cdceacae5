import { test } from '.';

// A worker's files share `test`, so one file's `test.override` would otherwise reach the next.
test.override({ stackOptions: {} });
