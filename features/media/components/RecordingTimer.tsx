import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui';
import { formatClockTime } from '@/utils/format';

const TICK_INTERVAL_MS = 250;

export function RecordingTimer({ startTime }: { startTime: number }) {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const updateElapsedTime = () => setElapsedSeconds(Math.floor((Date.now() - startTime) / 1000));
    const timer = setInterval(updateElapsedTime, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startTime]);
  return (
    <View
      accessible
      role="timer"
      className="absolute top-3 self-center rounded-full bg-red-700 px-3 py-1"
    >
      <Typography variant="cardTitle">{formatClockTime(elapsedSeconds)}</Typography>
    </View>
  );
}
