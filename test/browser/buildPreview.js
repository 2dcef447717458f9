export { exportPreview as default } from '../../dev/server/expo.js';
