import { CAPTURE_FLOWS } from './capture';
import { COLLABORATION_FLOWS } from './collaboration';
import { IDENTITY_FLOWS } from './identity';
import { SERVER_PAGE_FLOWS } from './serverPages';
import { STATE_FLOWS } from './states';
import { TASK_FLOWS } from './tasks';
import { TRACKING_FLOWS } from './tracking';

/** Every screen in every state. The screenshots and the accessibility test both iterate over it. */
export const SCENE_FLOWS = [
  ...IDENTITY_FLOWS,
  ...TASK_FLOWS,
  ...CAPTURE_FLOWS,
  ...TRACKING_FLOWS,
  ...COLLABORATION_FLOWS,
  ...STATE_FLOWS,
  ...SERVER_PAGE_FLOWS,
];
