import { createAddress, expect, signIn } from '../fixtures';
import { ImportPage } from '../pages/ImportPage';
import { SignInPage } from '../pages/SignInPage';
import { SignPage } from '../pages/SignPage';
import { printPriorReport } from '../priorReport';
import { delayRequests } from './support/network';
import { LOADING, MAIN, test } from './support/Tour';
import { completeVisit } from './support/visitFlows';

test('sign-in', async ({ page, context, tour }) => {
  const signInPage = new SignInPage(page);
  await page.goto('/');
  await tour.capture('sign-in', 'Connexion ou inscription', MAIN);
  await tour.press('Utiliser un mot de passe');
  await tour.press('Se connecter');
  await tour.capture('sign-in-password-invalid', 'Ce champ est');
  await tour.press('Recevoir plutôt un code');

  const email = createAddress();
  await context.setOffline(true);
  await signInPage.emailField.fill(email);
  await tour.press('Recevoir un code');
  await tour.capture('sign-in-offline', 'Connexion Internet nécessaire');
  await context.setOffline(false);

  const code = await signInPage.requestCode(email);
  await tour.capture('sign-in-code', 'valable 10 minutes', MAIN);
  await signInPage.enterCode(code === '000000' ? '111111' : '000000');
  await tour.capture('sign-in-code-wrong', 'Ce code est incorrect');

  const releaseRequests = await delayRequests(context, '**/changes?*');
  await signInPage.enterCode(code);
  await tour.capture('first-sync-loading', 'Téléchargement de vos données', LOADING);
  releaseRequests();
  await tour.capture('home-empty', 'Gratuit jusqu’à la signature', MAIN);

  await tour.open('/properties');
  await tour.capture('properties-empty', 'Aucun bien');
  await tour.open('/contacts');
  await tour.capture('contacts-empty', 'Aucun contact');
  await tour.open('/team');
  await tour.capture('team-alone', 'Membres');
  await tour.open('/balance');
  await tour.capture('balance-empty', 'Historique');
  await tour.open('/settings/deletion');
  await tour.capture('delete-account', 'Ce qui est effacé');
  await tour.open('/settings/documents');
  await tour.capture('issued-documents-empty', 'Aucun PDF émis');
  await tour.open('/reports/unknown');
  await tour.capture('not-found', 'Introuvable');
});

test('a private landlord signs for a furnished studio', async ({ page, account, tour }) => {
  await signIn(page, account);
  await tour.press('Nouvel état des lieux');
  await tour.capture('new-property-sheet', 'Code postal', MAIN);
  await tour.fill('Adresse', '3 place du Marché');
  await tour.fill('Code postal', '440');
  await tour.press('Enregistrer');
  await tour.capture('new-property-invalid', 'Saisissez 5 chiffres');
  await tour.closeOverlay();
  await tour.capture('discard-dialog', 'Abandonner les modifications');
  await tour.press('Continuer la saisie');
  await tour.fill('Code postal', '44000');
  await tour.fill('Ville', 'Nantes');
  await tour.fill('Pièces principales', '1');
  await tour.press('Location meublée', 'checkbox');
  await tour.press('Enregistrer');
  await tour.capture('new-report-first', 'Partir de');

  await tour.press('Ajouter un locataire');
  await tour.capture('new-contact-sheet', 'Prénom et nom');
  await tour.fill('Prénom et nom', 'Inès Rousseau');
  await tour.press('Enregistrer');
  await tour.press('Ajouter un bailleur');
  await tour.fill('Prénom et nom', 'Bernard Lacroix');
  await tour.press('Enregistrer');
  await tour.capture('new-report', 'Bernard Lacroix', MAIN);
  await tour.press('Commencer la visite');
  await tour.capture('editor-new', 'Compteurs');
  const editorAddress = new URL(page.url()).pathname;
  await tour.press(/^Continuer/);
  await tour.capture('room-new', 'Plafond');
  await tour.open(`${editorAddress}/keys`);
  await tour.capture('keys-empty', 'Aucune clé');
  await tour.open(`${editorAddress}/gallery`);
  await tour.capture('gallery-empty', 'Aucune photo');
  await tour.open(`${editorAddress}/review`);
  await tour.capture('review-new', 'points à compléter');

  await tour.open(editorAddress);
  await completeVisit(page, tour);
  await tour.capture('review-landlord-address', 'Indiquez le domicile');
  await tour.press(/Indiquez le domicile/);
  await tour.fill('Adresse postale', '8 rue Crébillon, 44000 Nantes');
  await tour.press('Enregistrer');
  await tour.capture('review-furnished', 'Prêt à être signé');
  await tour.press('Finaliser');
  await new SignPage(page).signAll();
  await tour.capture('signed-without-email', 'partagez la copie texte');
});

test('import', async ({ page, context, browser, account, tour }) => {
  const importPage = new ImportPage(page);
  await signIn(page, account);
  await tour.press('Nouvel état des lieux');
  await tour.fill('Adresse', '5 allée des Cèdres');
  await tour.fill('Code postal', '33000');
  await tour.fill('Ville', 'Bordeaux');
  await tour.press('Enregistrer');
  await tour.press('Un ancien PDF', 'radio');
  await tour.press('Importer le PDF');
  await tour.capture('import', 'Partez d’un ancien état des lieux', MAIN);
  await importPage.pickPdf(Buffer.alloc(21_000_000));
  await tour.capture('import-too-large', 'Ce PDF dépasse 20 Mo');

  await context.setOffline(true);
  await importPage.pickPdf(await printPriorReport(browser));
  await tour.capture('import-offline', 'PDF en attente de connexion');
  await tour.press('Continuer la visite');
  await tour.capture('editor-empty', 'Aucune pièce');
  await context.setOffline(false);
  await expect(page.getByText('Import prêt à vérifier')).toBeVisible({ timeout: 90_000 });
  await tour.press('Vérifier l’import');
  await tour.capture('import-review', 'Lecture automatique', MAIN);
  await tour.press(/^Murs/);
  await tour.capture('import-item-sheet', 'Corriger');
});
