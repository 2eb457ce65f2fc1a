import {createRoot} from 'react-dom/client';

import {Controls} from './controls/Controls';
import {loadPersistentDevice} from './persistentDevice';
import {createPreview} from './preview';

const preview = await createPreview(await loadPersistentDevice(), document.getElementById('app')!);
preview.startApp();

// The controls share this frame's JavaScript, and render beside it in the parent page.
const controlsElement = window.parent.document.getElementById('controls');
if (controlsElement) {
  createRoot(controlsElement).render(<Controls preview={preview} />);
}

// Browser tests and the developer console drive the simulated phone through this object.
Object.assign(window, {preview});
