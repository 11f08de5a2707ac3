import moveIn from '@/server/dev/sample_reports/move_in.json';
import moveOut from '@/server/dev/sample_reports/move_out.json';

import { createMoveInContent, createMoveOutContent } from '../domain/reportContent';
import { suggestRooms } from '../domain/suggestRooms';

const listItems = ({ rooms }) => rooms.flatMap((room) => room.items);

test('a move-out keeps the move-in condition of each item and sets none itself', () => {
  const items = listItems(createMoveOutContent(moveIn, 'fr'));

  expect(items.map((item) => item.moveIn.condition)).toEqual(
    listItems(moveIn).map((item) => item.condition),
  );
  expect(items.filter((item) => item.condition)).toEqual([]);
});

test('a move-out links every move-in photo of the rooms', () => {
  const content = createMoveOutContent(moveIn, 'fr');

  const linkedIds = [
    ...content.rooms.flatMap((room) => room.moveInMediaIds),
    ...listItems(content).flatMap((item) => item.moveIn.mediaIds),
  ];

  expect(linkedIds.sort()).toEqual(
    moveIn.rooms.flatMap((room) => room.media.map(({ id }) => id)).sort(),
  );
});

test('a move-out counts no key as returned', () => {
  const [keyEntry] = createMoveOutContent(moveIn, 'fr').keyEntries;

  expect(keyEntry).toMatchObject({ count: 0, previousCount: moveIn.keyEntries[0].count });
});

test('a move-in leaves out the items that were missing at move-out', () => {
  const presentItems = listItems(moveOut).filter((item) => !item.isMissing);

  expect(listItems(createMoveInContent(moveOut, 'fr'))).toHaveLength(presentItems.length);
});

test('a four-room flat gets three bedrooms', () => {
  const rooms = suggestRooms({ type: 'flat', roomCount: 4 }, [], 'fr');

  expect(rooms.filter((room) => room.roomType === 'bedroom')).toHaveLength(3);
});

test('a furnished studio has its bed in the living room', () => {
  const rooms = suggestRooms({ type: 'flat', roomCount: 1, isFurnished: true }, [], 'fr');

  expect(rooms.find((room) => room.roomType === 'living_room').defaultItems).toContain('Lit');
});

test('a move-out of a French move-in names catalog items in the interface language', () => {
  const items = listItems(createMoveOutContent(moveIn, 'en'));

  expect(items.map((item) => item.name)).toContain('Floor');
});
