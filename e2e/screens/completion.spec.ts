import { signIn } from '../fixtures';
import { IssuePage } from '../pages/IssuePage';
import { SignPage } from '../pages/SignPage';
import { storeDraft } from '../syncFixtures';
import { LOADING, MAIN, test } from './support/Tour';

test('signing and issuing', async ({ page, context, tour, agency }) => {
  const { reportId, rooms } = agency.reports.complete;
  const signPage = new SignPage(page);
  await tour.signIn(agency.email);

  await tour.open(`/reports/${reportId}/review`);
  await tour.capture('review', 'Prêt à être signé', MAIN);

  await tour.press('Lire tout le document');
  await tour.capture('document', 'État des lieux', MAIN);
  await tour.press('Retour');
  await tour.press('Finaliser');
  await signPage.signButton.click();
  await tour.capture('sign-empty', 'Tracez votre signature');
  await tour.press('Je refuse de signer');
  await tour.capture('refusal-dialog', 'Refuser de signer');
  await tour.closeOverlay();
  await signPage.drawStroke();
  await signPage.giveConsent();
  await tour.capture('sign', 'Signature 1 sur', MAIN);
  await signPage.signButton.click();
  await page.getByText('Signature 2 sur').waitFor();
  await signPage.sign({ reservation: 'La fenêtre de la chambre ferme mal.' });
  await tour.capture('sign-after-reservation', 'Réserve de');
  await tour.press('Je refuse de signer');
  await tour.press('Noter mon refus');
  await tour.capture('signature-refused', 'Signature refusée');
  await tour.press('Signer en tant que');
  await signPage.signAll();
  await tour.capture('signed', 'Tout le monde a signé', MAIN);

  await tour.open(`/reports/${reportId}/rooms/${rooms[1]!.id}`);
  await tour.capture('room-read-only', 'Signé par toutes les parties');
  await tour.open(`/reports/${reportId}`);
  await tour.capture('editor-read-only', 'Signé par toutes les parties');
  await tour.press(/^Modifier$/);
  await tour.capture('reopen-dialog', 'Modifier cet état des lieux');
  await tour.closeOverlay();

  await tour.open(`/reports/${reportId}/issue`);
  await tour.capture('pay', /^Payer et émettre$/, MAIN);
  await new IssuePage(page).pay('cancel');
  await tour.capture('pay-cancelled', 'Paiement annulé');
  await context.route('**/reports/*/issue', (route) => route.abort());
  await new IssuePage(page).pay('approve');
  await tour.capture('issuing', 'Paiement en cours', LOADING);
  await context.setOffline(true);
  await tour.open(`/reports/${agency.reports.signed.reportId}/issue`);
  await tour.capture('pay-offline', 'Connexion Internet nécessaire');
  await context.setOffline(false);

  await tour.open(`/reports/${agency.reports.issued.reportId}/issue`);
  await tour.capture('issued', 'Empreinte vérifiée', MAIN);
  await tour.open('/settings/documents');
  await tour.capture('issued-documents', 'Tables-Claudiennes');
});

test('sync', async ({ page, context, account, tour }) => {
  const { reportId, roomId, itemId } = await storeDraft(account, {
    roomName: 'Cuisine',
    itemName: 'Murs',
  });
  await signIn(page, account);
  await tour.open('/sync');
  await tour.capture('sync', 'Tout est synchronisé');

  await context.setOffline(true);
  await tour.open(`/reports/${reportId}/rooms/${roomId}`);
  await tour.press(/^Murs/);
  await tour.fill('Description', 'Peinture blanche. Deux trous de cheville.');
  await tour.open('/');
  const op = {
    id: crypto.randomUUID(),
    entity: 'item',
    entityId: itemId,
    op: 'upsert',
    payload: { description: 'Peinture blanche. Traces de graisse.' },
    basePayload: { description: '' },
    baseVersion: 1,
  };
  await account.api.post('/sync', { data: { ops: [op] } });
  await context.setOffline(false);
  await tour.capture('conflict', 'Autre appareil', MAIN);
  await tour.open('/sync');
  await tour.capture('sync-conflict', 'Quelques points à vérifier');

  await tour.open('/');
  await account.api.put('/account/password', { data: { newPassword: 'un autre mot de passe' } });
  await tour.capture('home-session-expired', 'Session expirée');
  await tour.press('Se reconnecter');
  await tour.capture('renew-session', 'Recevoir un code');
});
