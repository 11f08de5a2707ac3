import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { createWorkspace } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

test('a second press is ignored while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  renderScreen(() => <Button label="Add" onPress={onPress} />, {
    workspace: await createWorkspace(),
  });
  const button = await screen.findByRole('button', { name: 'Add' });

  fireEvent.press(button);
  fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});
