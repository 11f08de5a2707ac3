import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, Sheet, Typography } from '@/components/ui';
import { createWorkspace } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Button label="Covered button" onPress={() => setIsOpen(true)} />
      <Sheet title="Walls" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Typography>Sheet content</Typography>
      </Sheet>
    </>
  );
}

test('an open sheet hides the screen from screen readers', async () => {
  renderScreen(ScreenWithSheet, { workspace: await createWorkspace() });

  await screen.findByText('Sheet content');

  expect(screen.queryByRole('button', { name: 'Covered button' })).toBeNull();
});

test('the close button closes the sheet', async () => {
  renderScreen(ScreenWithSheet, { workspace: await createWorkspace() });

  await userEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Sheet content')).toBeNull();
});
