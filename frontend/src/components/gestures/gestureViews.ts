import { ScrubView } from './ScrubView';
import { ZoomView } from './ZoomView';

/** One chunk for all: Expo loads at start-up any library that two lazy chunks share. */
export const gestureViews = { ScrubView, ZoomView };
