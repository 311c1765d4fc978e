/** The web page for deleting an account without the app, which Google Play requires. It needs no script. */
import formBody from '@fastify/formbody';
import { emailCodeSchema, emailSchema } from '@pressure-log/core/accounts';
import { LANGUAGES, type Language } from '@pressure-log/core/settings';
import { z } from 'zod';
import type { ServerConfig } from '../config';
import type { HttpApp } from '../feature';
import { HttpError } from '../http/errors';
import { createStrictRateLimit } from '../http/rate-limits';
import { deleteAccount } from './account-deletion';
import { DELETION_PAGE_TEXTS } from './deletion-page-texts';
import { renderDeletionPage, type DeletionPageState } from './deletion-page-view';
import type { EmailCodeService } from './email-codes';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

const querySchema = z.object({ language: z.enum(LANGUAGES).optional() });
const formSchema = z.object({ email: z.string(), code: z.string().optional() });

function selectLanguage(request: {
  query: z.infer<typeof querySchema>;
  headers: { 'accept-language'?: string };
}): Language {
  return request.query.language ?? (request.headers['accept-language']?.startsWith('ja') ? 'ja' : 'en');
}

function hasPageText(code: string): code is NonNullable<DeletionPageState['errorCode']> {
  return code in DELETION_PAGE_TEXTS.en.errors;
}

async function submitForm(
  emailCodeService: EmailCodeService,
  form: z.infer<typeof formSchema>,
  language: Language,
): Promise<DeletionPageState> {
  const email = emailSchema.safeParse(form.email).data;
  if (email === undefined) throw new HttpError(400, 'email_invalid', 'email is not an email address');
  if (form.code === undefined) {
    await emailCodeService.sendCode('delete', { email, language });
    return { step: 'code', email };
  }
  const code = emailCodeSchema.safeParse(form.code).data;
  if (code === undefined) throw new HttpError(400, 'code_incorrect', 'code is malformed');
  return emailCodeService.runWithVerifiedCode({ purpose: 'delete', email, code }, async (transaction, consumeCode) => {
    await consumeCode();
    return { step: (await deleteAccount(transaction, { email })) ? 'deleted' : 'notFound', email };
  });
}

export async function registerDeletionPage(
  app: HttpApp,
  config: ServerConfig,
  emailCodeService: EmailCodeService,
): Promise<void> {
  // The nested context keeps the form parser away from the JSON routes.
  await app.register(async (pageApp: HttpApp) => {
    await pageApp.register(formBody);
    pageApp.route({
      method: 'GET',
      url: '/delete-account',
      schema: { summary: 'Show the account deletion page', querystring: querySchema },
      handler: (request, reply) =>
        reply.type(HTML_CONTENT_TYPE).send(renderDeletionPage({ step: 'email', email: '' }, selectLanguage(request))),
    });
    pageApp.route({
      method: 'POST',
      url: '/delete-account',
      config: { rateLimit: createStrictRateLimit(config) },
      schema: {
        summary: 'Submit the account deletion page',
        consumes: ['application/x-www-form-urlencoded'],
        querystring: querySchema,
        body: formSchema,
      },
      async handler(request, reply) {
        const { email, code } = request.body;
        const language = selectLanguage(request);
        const state = await submitForm(emailCodeService, request.body, language).catch(
          (error: unknown): DeletionPageState => {
            if (!(error instanceof HttpError && hasPageText(error.code))) throw error;
            reply.code(error.statusCode).headers(error.headers);
            return { step: code === undefined ? 'email' : 'code', email, errorCode: error.code };
          },
        );
        return reply.type(HTML_CONTENT_TYPE).send(renderDeletionPage(state, language));
      },
    });
  });
}
