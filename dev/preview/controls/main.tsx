/** The entry point of the controls beside the phone frame. */
import { createRoot } from 'react-dom/client';
import { createSharedSettings } from '../sharedSettings';
import { Controls } from './Controls';

createRoot(document.getElementById('controls')!).render(
  <Controls settings={createSharedSettings()} />,
);
