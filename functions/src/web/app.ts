import path from 'node:path';

import express, { type Express } from 'express';
import helmet from 'helmet';

import { APP_SCHEME, parseInviteCode } from '@/domain/invite';

import { SUPPORT_EMAIL } from '../settings';
import { buildAndroidAssetLinks, buildAppleSiteAssociation, buildStoreLinks } from './appLinks';
import { submitDeletionForm } from './deletionForm';
import { renderPage } from './pages';

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
};

export function createWebApp(): Express {
  const app = express();
  app.use(helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));
  app.use('/assets', express.static(path.join(__dirname, 'public'), { maxAge: '1h' }));

  app.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(buildAndroidAssetLinks());
  });
  app.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json(buildAppleSiteAssociation());
  });

  app.get('/', (request, response) => {
    response.send(renderPage(request, 'home', buildStoreLinks()));
  });
  // Reads no trip, so the page does not even reveal whether the code is in use.
  app.get('/join/:code', (request, response) => {
    const inviteCode = parseInviteCode(request.params.code);
    if (inviteCode === null) {
      response.status(404).send(renderPage(request, 'invalidInvite'));
      return;
    }
    response.send(
      renderPage(request, 'invite', { inviteCode, appScheme: APP_SCHEME, ...buildStoreLinks() }),
    );
  });
  app.get('/privacy', (request, response) => {
    response.send(renderPage(request, 'privacy', { supportEmail: SUPPORT_EMAIL.value() }));
  });
  app.get('/delete-account', (request, response) => {
    response.send(renderPage(request, 'deletionRequest'));
  });
  app.post('/delete-account', submitDeletionForm);

  app.use((request, response) => {
    response.status(404).send(renderPage(request, 'notFound'));
  });
  return app;
}
