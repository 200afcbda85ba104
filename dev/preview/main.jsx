// The browser preview's entry. A wide window shows the workbench, whose phone-sized
// frame loads this same page; a narrow one shows the app.
import './preview.css';

import {createRoot} from 'react-dom/client';

import {createPreviewApp} from './createPreviewApp';
import {Workbench} from './Workbench';

const WORKBENCH_MIN_WIDTH = 900;

createRoot(document.getElementById('root')).render(
  window.innerWidth >= WORKBENCH_MIN_WIDTH ? (
    <Workbench />
  ) : (
    await createPreviewApp()
  ),
);
