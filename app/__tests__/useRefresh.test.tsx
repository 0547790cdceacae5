import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { backendChanged, onlineChanged, reducer as connection } from '@store/connection';
import { useFetch, useRefresh } from '@store/useRefresh';

beforeEach(() => jest.useFakeTimers());

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function mount(useHook, work, options) {
  const store = configureStore({ reducer: { connection } });
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const hook = renderHook((props) => useHook(work, props), { wrapper, initialProps: options });
  await pass(0);
  return {
    result: hook.result,
    change: (more) => act(async () => hook.rerender({ ...options, ...more })),
    dispatch: (action) => act(async () => store.dispatch(action)),
    comeToFront: () => act(async () => AppState.addEventListener.mock.lastCall[1]('active')),
  };
}

test('work runs at once, and for a new key, connection, backend or return to the app', async () => {
  const work = jest.fn();
  const { change, dispatch, comeToFront } = await mount(useRefresh, work, { key: 'KDEN' });
  await change({ key: 'KDEN' });
  expect(work).toHaveBeenCalledTimes(1);
  await change({ key: 'KCOS' });
  await dispatch(onlineChanged(false));
  await dispatch(onlineChanged(false));
  await dispatch(backendChanged(true));
  await comeToFront();
  expect(work).toHaveBeenCalledTimes(5);

  await change({ enabled: false, everyMs: 1000 });
  await dispatch(onlineChanged(true));
  await comeToFront();
  await pass(5000);
  expect(work).toHaveBeenCalledTimes(5);
});

test('the timer waits for the end of each run', async () => {
  const work = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 20_000)));
  await mount(useRefresh, work, { everyMs: 5000 });
  await pass(20_000);
  await pass(4999);
  expect(work).toHaveBeenCalledTimes(1);
  await pass(1);
  expect(work).toHaveBeenCalledTimes(2);
});

test.each([
  ['40 s ago', -40_000, 20_000],
  ['by a clock since set back', 3_600_000, 60_000],
])('data asked for %s is left alone until it is due', async (_when, offset, dueIn) => {
  const work = jest.fn();
  const options = { everyMs: 60_000, askedAt: Date.now() + offset, onlyWhenDue: true };
  await (await mount(useRefresh, work, options)).comeToFront();
  await pass(dueIn - 1);
  expect(work).not.toHaveBeenCalled();
  await pass(1);
  expect(work).toHaveBeenCalledTimes(1);
});

test('a late reply is dropped, and a failure keeps the last data', async () => {
  const load = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 500, 'late')))
    .mockResolvedValueOnce('new')
    .mockRejectedValueOnce(new Error('Down'));
  const { result, change } = await mount(useFetch, load, { key: 1 });
  await change({ key: 2 });
  await pass(500);
  await act(() => result.current.refresh());
  expect(result.current).toMatchObject({ data: 'new', error: 'Down', refreshing: false });
});
