import { type Account, createTeamMember, expect, signIn } from '../fixtures';
import { createDraftRoom } from '../mediaFixtures';
import { CameraPage } from '../pages/CameraPage';
import { failRequests } from './support/network';
import { test } from './support/Tour';

type Change = { entity: string; entityId: string; payload: { userId?: string } };

async function fetchMembershipId({ api, userId }: Account): Promise<string> {
  const { changes }: { changes: Change[] } = await (await api.get('/changes?since=0')).json();
  const memberships = changes.filter(({ entity }) => entity === 'membership');
  return memberships.find(({ payload }) => payload.userId === userId)!.entityId;
}

test('a failed upload', async ({ page, context, account, tour }) => {
  const { cameraPath } = await createDraftRoom(account);
  await signIn(page, account);
  await failRequests(context, '**/media/**');
  await tour.open(cameraPath);
  await new CameraPage(page).takePhotos();
  await page.getByRole('button', { name: 'Voir la prise de vue' }).waitFor();
  await tour.open('/sync');
  await tour.capture('sync-upload-failed', 'Échec');

  await context.unrouteAll();
  await tour.press('Réessayer');
  await expect(page.getByText('Tout est synchronisé')).toBeVisible();
});

test('a refused edit', async ({ page, context, account, tour }) => {
  const membershipId = await fetchMembershipId(await createTeamMember(account));
  await signIn(page, account);
  await context.setOffline(true);
  await tour.open('/templates');
  await tour.press(/^Balcon/);
  await tour.press('Modifier le modèle');
  await tour.fill('Nom du modèle', 'Balcon filant');
  await tour.press('Enregistrer');
  await page.getByRole('heading', { name: 'Balcon filant' }).waitFor();
  await tour.open('/sync');

  await account.api.put('/team/owner', { data: { membershipId } });
  await context.setOffline(false);
  await tour.capture('sync-edit-refused', 'Seul le responsable de l’équipe');
  await tour.press('Ignorer');
  await tour.capture('dismiss-edit-dialog', 'Ignorer cette modification');
});

test('an ended membership', async ({ page, account, tour }) => {
  const member = await createTeamMember(account);
  await signIn(page, member);
  await account.api.delete(`/team/members/${await fetchMembershipId(member)}`);
  await tour.capture('membership-ended', 'Vous ne faites plus partie de cette équipe');
});

test('no microphone', async ({ page, context, account, tour }) => {
  const { reportId, roomId, cameraPath } = await createDraftRoom(account);
  await context.clearPermissions();
  await context.grantPermissions(['camera']);
  await signIn(page, account);
  await tour.open(`/reports/${reportId}/rooms/${roomId}`);
  await tour.press(/^Dicter$/);
  await tour.capture('dictation-unavailable', 'dictez dans l’application mobile');
  await tour.closeOverlay();

  await tour.open(cameraPath);
  await tour.press('Vidéo', 'radio');
  await tour.capture('camera-microphone-denied', 'L’accès au micro est refusé');
});

test('a rendering error', async ({ page, context, account, tour }) => {
  await signIn(page, account);
  // The screen expects an array, so this response makes it throw.
  await context.route('**/account/sessions', (route) =>
    route.fulfill({ json: {}, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await tour.open('/settings/devices');
  await tour.capture('error-boundary', 'Réessayez pour reprendre');

  await context.unrouteAll();
  await tour.press('Réessayer');
  await expect(page.getByRole('heading', { name: 'Appareils connectés' })).toBeVisible();
});
