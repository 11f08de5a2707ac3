import { delayRequests, failRequests } from './support/network';
import { LOADING, MAIN, test, Tour } from './support/Tour';

test('home, properties, contacts and templates', async ({ page, tour, agency }) => {
  await tour.signIn(agency.email);
  await tour.capture('home', '27 avenue du Parc', MAIN);
  await tour.press('Actions du brouillon');
  await tour.capture('home-draft-menu', 'Supprimer le brouillon');
  await tour.closeOverlay();
  await tour.fill('Adresse ou locataire', 'Zanzibar');
  await tour.capture('home-no-results', 'Aucun résultat');
  await tour.open('/new-report');
  await tour.capture('property-picker-sheet', 'Choisir le bien');

  const propertyId = agency.reports.issued.property.id;
  await tour.open('/properties');
  await tour.capture('properties', 'Saint-Rémy-lès-Chevreuse', MAIN);
  await tour.open(`/properties/${propertyId}`);
  await tour.capture('property', 'Type de bien');
  await tour.open(`/properties/edit?propertyId=${propertyId}`);
  await tour.capture('property-edit', 'Modifier le bien', MAIN);

  await tour.open('/contacts');
  await tour.capture('contacts', 'Camille Lefèvre', MAIN);
  await tour.press(/^Camille Lefèvre/);
  await tour.capture('contact', 'Particulier');
  await tour.press('Modifier le contact');
  await tour.capture('contact-edit', 'Prénom et nom', MAIN);

  await tour.open('/templates');
  await tour.capture('templates', 'Cuisine', MAIN);
  await page.getByRole('searchbox').filter({ visible: true }).fill('Cuisine');
  await tour.press(/^Cuisine \d/);
  await tour.capture('template', 'Plafond');
  await tour.press('Modifier le modèle');
  await tour.capture('template-edit', 'Ajouter un élément', MAIN);
});

test('team and settings', async ({ context, tour, agency }) => {
  await tour.signIn(agency.email);
  await tour.open('/team');
  await tour.capture('team', 'Théo Nguyen', MAIN);
  await tour.press('Inviter');
  await tour.capture('invite-sheet', 'Inviter un membre');
  await tour.closeOverlay();
  await tour.press('Gérer Théo Nguyen');
  await tour.capture('member-menu', 'Retirer de l’équipe');
  await tour.open('/team/company');
  await tour.capture('company', 'Nom de la société', MAIN);
  await tour.open('/teams');
  await tour.capture('teams', 'Marchand Immobilier');
  await tour.open('/balance');
  await tour.capture('balance', 'État des lieux émis', MAIN);

  await tour.open('/settings');
  await tour.capture('settings', 'Affichage', MAIN);
  await tour.press('Hélène Marchand');
  await tour.capture('name-sheet', 'Votre nom');
  await tour.open('/settings/password');
  await tour.capture('password', 'Mot de passe actuel');
  await tour.open('/settings/deletion');
  await tour.capture('delete-account-blocked', 'Transférez d’abord l’équipe');

  await failRequests(context, '**/account/sessions');
  const releaseRequests = await delayRequests(context, '**/account/sessions');
  await tour.open('/settings/devices');
  await tour.capture('devices-loading', 'Appareils connectés', LOADING);
  releaseRequests();
  await tour.capture('devices-error', 'Un problème est survenu');
  await context.unrouteAll();
  await tour.press('Réessayer');
  await tour.capture('devices', 'Cet appareil');
});

test('a member', async ({ context, tour, agency }) => {
  await tour.signIn(agency.memberEmail);
  await tour.open('/templates');
  await tour.press(/^Balcon/);
  await tour.capture('template-read-only', 'modifie les modèles');
  await context.setOffline(true);
  await tour.open('/settings/devices');
  await tour.capture('devices-offline', 'Connexion Internet nécessaire');
  await context.setOffline(false);

  await tour.open('/team');
  await tour.capture('team-read-only', 'Quitter l’équipe');
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await new Tour(secondTab).capture('second-tab', 'ouvert dans un autre onglet');
});
