import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '../components/Root.js';
import { Stage } from './panel/Stage.js';
import { treatBackAsHardware } from './standIns/hardwareBack.js';
import { createPreview } from './standIns/preview.js';

const preview = createPreview();
treatBackAsHardware();

// Browser tests and benchmarks work the same controls as the panel.
window.preview = preview;

registerRootComponent(() => (
  <Stage preview={preview}>
    <Root services={preview.services} />
  </Stage>
));
