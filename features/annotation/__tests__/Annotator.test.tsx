import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createWorkspace } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { Annotator } from '../components/Annotator';

const loadedImage = { uri: 'file:///photo.jpg', isError: false, retry: jest.fn() };
const arrow = {
  shape: 'arrow',
  points: [
    { x: 100, y: 100 },
    { x: 400, y: 100 },
  ],
  colour: '#E11D48',
  text: null,
};

/** The canvas shows the 800 x 600 photo at half its size. */
async function renderAnnotator({ annotations = [], isSaved = true, image = loadedImage } = {}) {
  const onSave = jest.fn(async () => isSaved);
  const AnnotatorScreen = () => (
    <Annotator
      image={image}
      imageSize={{ width: 800, height: 600 }}
      initialAnnotations={annotations}
      onSave={onSave}
    />
  );
  const { navigation } = renderScreen(AnnotatorScreen, { workspace: await createWorkspace() });
  if (image.uri) {
    const layout = { width: 400, height: 300 };
    fireEvent(await screen.findByRole('img'), 'layout', { nativeEvent: { layout } });
  }
  return { onSave, getRouteName: () => navigation.getCurrentRoute().name };
}

async function fireGesture(name, events) {
  // Gesture Handler registers the callbacks of the last render asynchronously.
  await act(() => new Promise(setImmediate));
  await act(async () => fireGestureHandler(getByGestureTestId(`annotator-${name}`), events));
}

function dragFinger(from, to, finalState = State.END) {
  return fireGesture('drag', [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    { state: State.ACTIVE, ...to },
    { state: finalState, ...to },
  ]);
}

const tapCanvas = (point) =>
  fireGesture('tap', [
    { state: State.BEGAN, ...point },
    { state: State.ACTIVE, ...point },
    { state: State.END, ...point },
  ]);
const press = (name, role = 'button') => userEvent.press(screen.getByRole(role, { name }));

test('a drag saves an arrow in image pixels and closes the screen', async () => {
  const { onSave, getRouteName } = await renderAnnotator();

  await dragFinger({ x: 50, y: 50 }, { x: 200, y: 50 });
  await press('Save');

  expect(onSave).toHaveBeenCalledWith([arrow]);
  await waitFor(() => expect(getRouteName()).toBe('Tabs'));
});

test('a shape takes the chosen tool and colour', async () => {
  const { onSave } = await renderAnnotator();

  await press('Ellipse', 'radio');
  await press('Blue', 'radio');
  await dragFinger({ x: 50, y: 50 }, { x: 200, y: 150 });
  await press('Save');

  expect(onSave.mock.calls[0][0]).toMatchObject([{ shape: 'ellipse', colour: '#3B82F6' }]);
});

test('the text tool places the typed label where the photo was tapped', async () => {
  const { onSave } = await renderAnnotator();

  await press('Text', 'radio');
  await tapCanvas({ x: 200, y: 150 });
  fireEvent.changeText(await screen.findByLabelText('Text on the photo'), 'Joint noirci');
  await press('Done');
  await press('Save');

  expect(onSave.mock.calls[0][0]).toMatchObject([
    { shape: 'text', text: 'Joint noirci', points: [{ x: 400, y: 300 }] },
  ]);
});

test('a tapped shape can be deleted', async () => {
  const { onSave } = await renderAnnotator({ annotations: [arrow] });

  await tapCanvas({ x: 120, y: 55 });
  await press('Delete the selection');
  await press('Save');

  expect(onSave).toHaveBeenCalledWith([]);
});

test('a shape drawn after a pinch is stored in image pixels', async () => {
  const { onSave } = await renderAnnotator();
  const pinch = { focalX: 0, focalY: 0, numberOfPointers: 2 };

  await fireGesture('pinch', [
    { ...pinch, state: State.BEGAN, scale: 1 },
    { ...pinch, state: State.ACTIVE, scale: 1 },
    { ...pinch, state: State.ACTIVE, scale: 2 },
    { ...pinch, state: State.END, scale: 2 },
  ]);
  await dragFinger({ x: 100, y: 100 }, { x: 400, y: 100 });
  await press('Save');

  expect(onSave).toHaveBeenCalledWith([arrow]);
});

test('a cancelled drag draws nothing', async () => {
  await renderAnnotator();

  await dragFinger({ x: 50, y: 50 }, { x: 200, y: 50 }, State.CANCELLED);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('leaving with unsaved shapes asks first', async () => {
  const { getRouteName } = await renderAnnotator();
  await dragFinger({ x: 50, y: 50 }, { x: 200, y: 50 });

  await press('Close');
  await press('Keep editing');

  expect(getRouteName()).toBe('ScreenUnderTest');
});

test('a failed save keeps the shapes on the screen', async () => {
  await renderAnnotator({ isSaved: false });
  await dragFinger({ x: 50, y: 50 }, { x: 200, y: 50 });

  await press('Save');

  expect(screen.getByRole('img', { name: 'Photo with 1 annotation' })).toBeOnTheScreen();
});

test('a photo that cannot be loaded offers a retry', async () => {
  const image = { uri: undefined, isError: true, retry: jest.fn() };
  await renderAnnotator({ image });

  await press('Retry');

  expect(image.retry).toHaveBeenCalled();
});
