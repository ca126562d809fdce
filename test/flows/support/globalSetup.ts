export { exportPreview as default } from '../../support/browser';
