import { signInSchema } from '@preflight/core/api';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../context';
import { HttpError, type App } from '../http';
import { acceptForms, markup, sendPage, warning } from '../http/page';
import { accountByPassword } from './credentials';

const SUBSCRIPTION =
  'A store subscription goes on until you cancel it in the App Store or Google Play.';

function sendForm(reply: FastifyReply, problem?: string, email?: string) {
  const content = markup`${problem && warning(`Nothing was deleted. ${problem}`)}
    <p>Your account, its email address and its synced briefings are deleted at once, for good.
      Records on your phones stay there. ${SUBSCRIPTION}</p>
    <p>Pro time from offer codes ends with the account. To keep it on your phone, delete the account
      in the app instead, under More, then Account.</p>
    <form method="post">
      <label>Email address
        <input name="email" type="email" autocomplete="username" required value="${email}"></label>
      <label>Password
        <input name="password" type="password" autocomplete="current-password" required></label>
      <button class="filled">Delete for good</button>
    </form>
    <small>Forgot your password? Set a new one in the app, with your recovery code.</small>`;
  return sendPage(reply, 'Delete your account', content);
}

/** Google Play requires a way to delete an account without the app. */
export async function registerDeletionPage(app: App, context: ServerContext): Promise<void> {
  const options = { schema: { hide: true } };
  acceptForms(app);
  app.get('/delete-account', options, (_request, reply) => sendForm(reply));
  app.post('/delete-account', options, async (request, reply) => {
    const { data } = signInSchema.safeParse(request.body);
    if (!data) return sendForm(reply.code(400), "Enter your account's email address and password.");
    try {
      const { id } = await accountByPassword(context, request, data);
      await context.db.deleteFrom('owners').where('id', '=', id).execute();
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return sendForm(reply.code(error.statusCode), error.message, data.email);
    }
    return sendPage(reply, 'Your account is deleted', markup`<p>${SUBSCRIPTION}</p>`);
  });
}
