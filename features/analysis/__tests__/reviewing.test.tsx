import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getMediaServices } from '@/features/media';
import { updateRecord } from '@/services/database';
import { analysisRequests } from '@/services/database/schema/analysis';
import { insertItem, readRecord, readTable } from '@/testing/factories';
import { serveResponses } from '@/testing/fakeServer';

import { acceptProposals } from '../data/reviewing';
import { reviewProposals } from '../domain/proposals';
import { buildItemProposal, createRoom } from './roomFixture';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openProposals(room, fields = {}) {
  serveResponses({ '*': [200, { items: [buildItemProposal(fields)] }] });
  await room.enqueue();
  room.renderRoom();
  await pressButton(/Results ready/);
}

async function expectItems(room, expected) {
  await waitFor(() => expect(screen.queryByText('Results ready')).not.toBeOnTheScreen());
  expect(await room.readItems()).toMatchObject(expected);
}

describe('a proposal', () => {
  test('is not saved before it is accepted', async () => {
    const room = await createRoom();

    await openProposals(room);

    expect(await screen.findByText('Radiator × 2')).toBeOnTheScreen();
    expect(await room.readItems()).toEqual([]);
  });

  test('becomes one item, even after a double tap', async () => {
    const room = await createRoom();
    await openProposals(room);
    const button = await screen.findByRole('button', { name: 'Accept Radiator' });

    fireEvent.press(button);
    fireEvent.press(button);

    await expectItems(room, [
      { catalogKey: 'radiator', quantity: 2, condition: 'good', source: 'ai_voice' },
    ]);
  });

  test('saves no condition when none was assessed or picked', async () => {
    const room = await createRoom();
    await openProposals(room, { conditionAssessed: false });

    await pressButton('Accept all');

    await expectItems(room, [{ condition: null }]);
  });

  test('saves the condition picked under "to confirm"', async () => {
    const room = await createRoom();
    await openProposals(room, { conditionAssessed: false });

    await pressButton('Good · to confirm');
    fireEvent.press(screen.getByRole('radio', { name: 'Poor' }));
    await pressButton('Accept Radiator');

    await expectItems(room, [{ condition: 'poor' }]);
  });

  test('shows the values that it replaces, then completes the existing item', async () => {
    const room = await createRoom();
    const existing = { name: 'Radiator', condition: 'fair', description: 'Cast iron' };
    await insertItem(room.workspace, room.roomId, existing);
    await openProposals(room);

    expect(await screen.findByText('Replaces: Fair · Quantity 1')).toBeOnTheScreen();
    await pressButton('Accept Radiator');

    await expectItems(room, [
      { condition: 'good', description: 'Cast iron. Scratch on the left one' },
    ]);
  });

  test('is saved as edited', async () => {
    const room = await createRoom();
    await openProposals(room);

    await pressButton('Edit Radiator');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Towel rail');
    await pressButton('Accept all');

    await expectItems(room, [{ name: 'Towel rail' }]);
  });

  test('comes back when its discard is undone', async () => {
    const room = await createRoom();
    await openProposals(room);

    await pressButton('Discard Radiator');
    await pressButton('Undo');

    expect(await screen.findByText('1 proposal to review')).toBeOnTheScreen();
  });

  test('cannot alter a finalised report', async () => {
    const room = await createRoom();
    await openProposals(room);
    const [request] = await readTable(room.workspace, analysisRequests);

    await room.workspace.database.write(async (transaction) => {
      await updateRecord(transaction, 'report', room.reportId, { status: 'ready' });
      await acceptProposals(transaction, reviewProposals(request, []));
    });

    expect(await room.readItems()).toEqual([]);
  });
});

describe('a request', () => {
  test('made offline is sent after a restart', async () => {
    const room = await createRoom();
    serveResponses({});
    await room.enqueue();
    room.renderRoom();
    await screen.findByText('Waiting for a connection');

    screen.unmount();
    serveResponses({ '*': [200, { items: [buildItemProposal()] }] });
    room.renderRoom();

    expect(await screen.findByText('Results ready')).toBeOnTheScreen();
  });

  test.each([
    ['a captive portal’s page', 200, '<html></html>'],
    ['a rate limit', 429, {}],
  ])('keeps waiting after %s', async (_, status, data) => {
    const room = await createRoom();
    serveResponses({ '*': [status, data] });
    await room.enqueue();

    room.renderRoom();

    expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  });

  test('that failed can be retried', async () => {
    const room = await createRoom();
    serveResponses({ '*': [503, {}] });
    await room.enqueue();
    room.renderRoom();
    await pressButton(/Analysis unavailable, add items manually/);

    serveResponses({ '*': [200, { items: [buildItemProposal()] }] });
    await pressButton('Retry');

    expect(await screen.findByText('Radiator × 2')).toBeOnTheScreen();
  });

  test('for a photo sends a JPEG of at most 1,600 px with the room type', async () => {
    const room = await createRoom();
    const { files } = getMediaServices(room.workspace);
    jest.spyOn(files, 'readResizedJpeg').mockResolvedValue(Uint8Array.of(0, 1, 2).subarray(1));
    const requests = serveResponses({ '*': [200, { items: [] }] });
    await room.enqueue({ mediaId: 'photo' });

    room.renderRoom();
    await screen.findByText('No items recognised');

    expect(files.readResizedJpeg).toHaveBeenCalledWith('photo', 1600);
    expect(requests).toMatchObject([{ params: { language: 'en', roomType: 'kitchen' } }]);
    expect([...new Uint8Array(requests[0].body)]).toEqual([1, 2]);
  });

  test('that is waiting is listed at Review, where one tap saves its transcript', async () => {
    const room = await createRoom();
    serveResponses({});
    await room.enqueue();
    room.renderReview();
    await screen.findByText('1 analysis waiting');

    await pressButton('Save as a remark');

    await waitFor(() => expect(screen.queryByText('1 analysis waiting')).not.toBeOnTheScreen());
    const report = await readRecord(room.workspace, 'report', room.reportId);
    expect(report.generalRemarks).toBe('Kitchen — two radiators');
  });
});
