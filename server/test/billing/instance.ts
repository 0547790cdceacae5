import { startStack } from '../support';

// A backend in a process of its own. DIE says at what point of a redemption it is killed.

const { DIE, DATABASE_URL, DATA_DIR } = process.env;
const stack = await startStack({ database: 'exclusive', env: { DATABASE_URL, DATA_DIR } });
const die = () => process.kill(process.pid, 'SIGKILL');

if (DIE === 'before commit') {
  let lastWrite;
  stack.context.db = stack.context.db.withPlugin({
    transformQuery({ node, queryId }) {
      if (node.into?.table.identifier.name === 'grants') lastWrite = queryId;
      return node;
    },
    transformResult: async ({ result, queryId }) => (queryId === lastWrite ? die() : result),
  });
}
if (DIE === 'after commit') {
  stack.app.server.prependListener('request', (request, reply) => {
    if (request.url === '/offers/redeem') reply.writeHead = die;
  });
}

process.on('disconnect', () => stack.close().then(() => process.exit()));
process.send(stack.url);
