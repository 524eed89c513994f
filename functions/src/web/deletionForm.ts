import { millisecondsInMinute } from 'date-fns/constants';
import type { Request, Response } from 'express';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { ActionError } from '@/domain/actionError';
import { formatContactAddress, parseContact } from '@/domain/contact';

import { deleteAccount } from '../account/deletion';
import { findProfileByAddress } from '../account/profiles';
import { consumeCode } from '../auth/codes';
import { requestCode } from '../auth/signIn';
import { createHttpsError } from '../callable';
import { getClientIp } from '../clientIp';
import { fillPlaceholders, MESSAGES } from '../i18n/messages';
import { WEB_PROXY_COUNT } from '../settings';
import { getLocale, renderPage } from './pages';

interface FormResult {
  status: number;
  html: string;
}

/** The first step submits `contact`, and the second adds `code`. */
const formSchema = z
  .object({ contact: z.string().max(300), code: z.string().max(300).optional() })
  .catch({ contact: '' });

function renderFailure(
  request: Request,
  page: 'deletionRequest' | 'deletionCode',
  values: object,
  error: unknown,
): FormResult {
  const { errors } = MESSAGES[getLocale(request)];
  if (!(error instanceof ActionError)) {
    logger.error(`form submission failed on page ${page}`, error);
    return {
      status: 500,
      html: renderPage(request, page, { ...values, error: errors.unexpected }),
    };
  }

  const { reason, remainingAttemptCount, retryAfterMs = 0 } = error.failure;
  const messagesByReason: Record<string, string> = errors;
  const message = fillPlaceholders(messagesByReason[reason] ?? errors.unexpected, {
    remainingAttemptCount,
    minuteCount: Math.ceil(retryAfterMs / millisecondsInMinute),
  });
  const { status } = createHttpsError(error).httpErrorCode;
  return { status, html: renderPage(request, page, { ...values, error: message }) };
}

function getCodePageValues(request: Request, address: string) {
  const { sentTo } = MESSAGES[getLocale(request)].deletionCode;
  return {
    contact: address,
    sentTo: fillPlaceholders(sentTo, { contact: formatContactAddress(address) }),
  };
}

async function submitContact(request: Request, address: string): Promise<FormResult> {
  const clientIp = getClientIp(request.get('x-forwarded-for'), WEB_PROXY_COUNT.value());
  try {
    await requestCode({ contact: address, locale: getLocale(request) }, clientIp);
  } catch (error) {
    return renderFailure(request, 'deletionRequest', { contact: address }, error);
  }
  return {
    status: 200,
    html: renderPage(request, 'deletionCode', getCodePageValues(request, address)),
  };
}

async function submitCode(request: Request, address: string, code: string): Promise<FormResult> {
  try {
    await consumeCode(address, code);
    const profile = await findProfileByAddress(address);
    if (!profile) return { status: 200, html: renderPage(request, 'noAccount') };
    await deleteAccount(profile.id);
    return { status: 200, html: renderPage(request, 'deletionDone') };
  } catch (error) {
    return renderFailure(request, 'deletionCode', getCodePageValues(request, address), error);
  }
}

async function processForm(request: Request): Promise<FormResult> {
  const { contact, code } = formSchema.parse(request.body);
  const parsedContact = parseContact(contact);
  if (!parsedContact.ok) {
    const error = new ActionError({ reason: 'invalidContact' });
    return renderFailure(request, 'deletionRequest', { contact }, error);
  }
  const { address } = parsedContact.contact;
  return code === undefined ? submitContact(request, address) : submitCode(request, address, code);
}

export async function submitDeletionForm(request: Request, response: Response): Promise<void> {
  const { status, html } = await processForm(request);
  response.status(status).set('Cache-Control', 'no-store').send(html);
}
