import { AnnotatorPage } from '../pages/AnnotatorPage';
import { CameraPage } from '../pages/CameraPage';
import { SignPage } from '../pages/SignPage';
import { failRequests } from './support/network';
import { MAIN, test } from './support/Tour';
import { completeVisit } from './support/visitFlows';

const DICTATION =
  'deux radiateurs en bon état, rayure sur celui de gauche. Four en mauvais état, vitre fissurée';

test('move-in', async ({ tour, agency }) => {
  const { reportId, rooms } = agency.reports.draft;
  await tour.signIn(agency.email);
  await tour.open(`/reports/${agency.reports.large.reportId}`);
  await tour.capture('editor-30-rooms', 'aile ouest', MAIN);
  await tour.open(`/reports/${reportId}`);
  await tour.capture('editor', 'Salle de bain', MAIN);
  await tour.press('Ajouter une pièce');
  await tour.capture('add-room-sheet', 'Balcon');
  await tour.closeOverlay();
  await tour.press('Organiser les pièces');
  await tour.capture('editor-arranging', 'Terminé');
  await tour.open(`/reports/${reportId}/details`);
  await tour.capture('report-details', 'Date de la visite');

  await tour.open(`/reports/${reportId}/rooms/${rooms[2]!.id}`);
  await tour.capture('room', 'Plafond', MAIN);
  await tour.press(/^Murs/);
  await tour.capture('item-sheet', 'Revêtement', MAIN);
  await tour.closeOverlay();
  await tour.press('Ajouter un élément');
  await tour.capture('add-item-sheet', 'Courants dans cette pièce');
  await tour.closeOverlay();
  await tour.press('Actions : Cuisine');
  await tour.capture('room-menu', 'Renommer');

  await tour.open(`/reports/${reportId}/meters`);
  await tour.capture('meters', 'Électricité', MAIN);
  await tour.press('Actions : Électricité');
  await tour.capture('meter-sheet', 'Numéro du compteur');
  await tour.open(`/reports/${reportId}/keys`);
  await tour.capture('keys', 'Boîte aux lettres', MAIN);
  await tour.press(/^Boîte aux lettres/);
  await tour.capture('key-sheet', 'Désignation');
  await tour.open(`/reports/${reportId}/remarks`);
  await tour.capture('remarks', 'Détecteur de fumée', MAIN);
  await tour.open(`/reports/${reportId}/review`);
  await tour.capture('review-incomplete', 'points à compléter', MAIN);
});

test('photos and analysis', async ({ page, context, tour, agency }) => {
  const { reportId, rooms } = agency.reports.draft;
  const roomAddress = `/reports/${reportId}/rooms/${rooms[2]!.id}`;
  const cameraAddress = `/reports/${reportId}/camera?roomId=${rooms[1]!.id}`;
  const annotatedPhoto = rooms[4]!.media[1]!;
  await tour.signIn(agency.email);
  await tour.open(`/reports/${reportId}/gallery`);
  await tour.capture('gallery', 'Séjour', MAIN);
  await tour.open(`/media?mediaIds=${annotatedPhoto.id},${rooms[4]!.media[0]!.id}`);
  await tour.capture('photo-viewer', 'Annoter', MAIN);
  await tour.press('Déplacer');
  await tour.capture('move-photo-sheet', 'Déplacer vers');

  await tour.open(roomAddress);
  await tour.press('Analyser une photo');
  await tour.capture('photo-choice-sheet', 'Prendre une photo');
  await tour.closeOverlay();
  await tour.press(/^Dicter$/);
  await tour.fill('Vos observations', DICTATION);
  await tour.capture('dictation-sheet', 'Proposer des éléments');
  await context.setOffline(true);
  await tour.press('Analyser au retour du réseau');
  await tour.capture('analysis-offline', 'En attente de connexion');
  await failRequests(context, '**/ai/voice*');
  await context.setOffline(false);
  await tour.capture('analysis-error', 'Analyse indisponible');
  await context.unrouteAll();
  await tour.press('Réessayer');
  await tour.capture('proposals-sheet', 'Tout accepter', MAIN);
  await tour.press('Modifier : Radiateur');
  await tour.capture('proposal-edit', 'Quantité');

  await tour.open(cameraAddress);
  await new CameraPage(page).shutter.click({ trial: true });
  await tour.capture('camera', 'Vidéo', MAIN);
  await new CameraPage(page).takePhotos();
  await page.getByRole('button', { name: 'Voir les 3 prises de vue' }).click();
  await tour.press('Annoter');
  const annotator = new AnnotatorPage(page);
  await annotator.choose('Texte');
  await annotator.addLabel([-40, -120], 'Plan de travail rayé');
  await annotator.choose('Ellipse');
  await annotator.drag([-20, -10], [110, 55]);
  await annotator.choose('Flèche');
  await annotator.drag([-40, -95], [10, -15]);
  await tour.capture('annotator', 'Enregistrer', MAIN);
  await tour.press('Enregistrer');
  await annotator.canvas.waitFor({ state: 'hidden' });
  await tour.open(roomAddress);
  await context.clearPermissions();
  await context.grantPermissions([]);
  await tour.open(cameraAddress);
  await tour.capture('camera-denied', 'Accès à l’appareil photo refusé');
});

test('an agent does a move-out with two tenants, offline', async ({
  page,
  context,
  tour,
  agency,
}) => {
  await tour.signIn(agency.email);
  await tour.open(`/new-report?propertyId=${agency.reports.issued.property.id}`);
  await tour.capture('new-move-out', 'L’entrée du', MAIN);
  await tour.press('Commencer la visite');
  await tour.capture('move-out-editor', /\d+ photos d’entrée disponibles hors ligne/);
  const editorAddress = new URL(page.url()).pathname;

  await context.setOffline(true);
  await tour.press(/^Séjour/);
  await page.getByRole('group', { name: 'Sol' }).getByRole('radio', { name: 'Mauvais' }).click();
  await tour.press('Prendre une photo : Sol');
  await new CameraPage(page).shutter.click({ trial: true });
  await tour.capture('camera-move-in-overlay', 'Photo d’entrée');
  await new CameraPage(page).takeSingleShot();
  await tour.capture('move-out-room', 'Dégradé', MAIN);
  await tour.press(/^Murs/);
  await tour.capture('move-out-item-sheet', 'Comme à l’entrée');
  await tour.closeOverlay();
  await tour.press(/restants comme à l’entrée/);
  await tour.capture('move-out-room-complete', 'éléments comme à l’entrée');
  await tour.open(`${editorAddress}/keys`);
  await tour.capture('move-out-keys', 'clés sont rendues');
  await tour.open(`${editorAddress}/changes`);
  await tour.capture('move-out-changes', 'Consommations', MAIN);
  await tour.open(`${editorAddress}/review`);
  await tour.capture('move-out-review', 'Nouvelle adresse de');
  await tour.open(editorAddress);
  await tour.capture('editor-offline', 'Compteurs', MAIN);
  await tour.open('/');
  await tour.capture('home-offline', 'Hors ligne');
  await tour.open('/sync');
  await tour.capture('sync-offline', 'Vous travaillez hors ligne', MAIN);

  await tour.open(editorAddress);
  await completeVisit(page, tour);
  await page
    .getByRole('textbox', { name: /^Nouvelle adresse/ })
    .first()
    .fill('9 rue Garibaldi, 69006 Lyon');
  await tour.press('Non communiquée', 'checkbox');
  await tour.capture('move-out-review-complete', 'Prêt à être signé');
  await tour.press('Finaliser');
  await tour.capture('move-out-sign', 'Signature 1 sur 3');
  await new SignPage(page).signAll();
  await tour.capture('move-out-signed', 'Tout le monde a signé');
});
