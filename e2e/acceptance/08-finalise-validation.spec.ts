import { expect, test } from '../fixtures';
import { ReviewPage } from '../pages/ReviewPage';
import { RoomPage } from '../pages/RoomPage';
import { startSmallReport } from '../reportFlows';

test('an item without a condition blocks Finalise and is listed', async ({
  signedInPage: page,
}) => {
  const editor = await startSmallReport(page);
  const review = new ReviewPage(page);
  const room = new RoomPage(page);
  await editor.completeVisit();
  await editor.goBack();
  await editor.openRoom('Kitchen');
  await room.addItem('Wine rack');
  await room.goBack();
  await editor.openReview();

  await review.finaliseButton.click();

  await expect(page.getByText('Complete the missing field to finalise.')).toBeVisible();
  await expect(review.getEntry('Kitchen · Wine rack')).toContainText('Choose the condition');

  await review.getEntry('Kitchen · Wine rack').click();
  await room.setCondition('Wine rack', 'Good');
  await room.goBack();
  await review.finalise();
});
