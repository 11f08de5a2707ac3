import { View } from 'react-native';

import { Button } from './Button';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <View className="absolute bottom-4 right-4 max-w-[90%] rounded-[26px] bg-primary shadow-lg">
      <Button icon="add" label={label} onPress={onPress} />
    </View>
  );
}
