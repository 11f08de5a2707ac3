// jest-expo does not mock this module's native classes, and importing it would throw.
import { View } from 'react-native';

export const VideoView = View;
export const createVideoPlayer = jest.fn();
export const useVideoPlayer = jest.fn(() => ({ play: jest.fn() }));
