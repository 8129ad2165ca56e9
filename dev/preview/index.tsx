// First, because socket.io-client reads `WebSocket` when it loads.
import './networkSwitch';
import {createRoot} from 'react-dom/client';
import App from '../../App';
import {createPreviewServices} from './createPreviewServices';
import Workbench from './panel/Workbench';

const MAX_PHONE_WIDTH = 600;

const root = createRoot(document.getElementById('root')!);

// The workbench loads this page again, in an iframe of a phone's width.
if (window.innerWidth <= MAX_PHONE_WIDTH) {
  document.body.className = 'phone';
  root.render(<App platformServices={createPreviewServices()} />);
} else {
  root.render(<Workbench />);
}
