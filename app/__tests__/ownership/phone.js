/**
 * One install: the app's own store and network code, with storage and a keychain of its own. It
 * redeems codes as a release build from `store` does.
 */
export async function newPhone(url, store) {
  jest.resetModules();
  require('react-native-config').BACKEND_URL = url;
  jest.doMock('@platform/billing', () => require('@platform/billing.web'));
  const app = {
    ...require('@store/index'),
    ...require('@store/account'),
    ...require('@store/account/actions'),
    ...require('@store/billing'),
    ...require('@store/billing/actions'),
    ...require('@store/connection'),
    ...require('@store/history'),
    ...require('@store/history/actions'),
    ...require('@store/history/files'),
    ...require('@store/history/sync'),
    ...require('@network/billing/calls'),
    ...require('@network/session'),
  };

  const loaded = require('axios');
  const axios = loaded.default ?? loaded;
  const request = axios.request;
  let calling = 0;
  axios.request = async (call) => {
    if (!phone.online) throw new Error('Offline');
    calling++;
    const lost = phone.losesReply && call.method === 'POST';
    if (lost) phone.losesReply = false;
    if (call.url === '/offers/redeem') call.data.store = store;
    const reply = await request(call).finally(() => calling--);
    if (lost) throw new Error('Lost');
    return reply;
  };

  let opened = await app.openStore();
  const phone = {
    app,
    online: true,
    losesReply: false,
    do: (action) => opened.store.dispatch(action),
    see: (selector) => selector(opened.store.getState()),
    setOnline: (online) => phone.do(app.onlineChanged((phone.online = online))),
    async restart() {
      await opened.flush();
      opened = await app.openStore();
      phone.setOnline(phone.online);
      await phone.do(app.openCatalog());
    },
    async untilIdle() {
      do await new Promise((resolve) => setTimeout(resolve, 1));
      while (calling > 0);
    },
    /** What the app does by itself when it comes to the front. */
    async catchUp() {
      for (const work of [app.sendPendingCodes, app.refreshEntitlement, app.syncHistory]) {
        await phone.do(work());
        await phone.untilIdle();
      }
    },
  };
  await phone.catchUp();
  return phone;
}
