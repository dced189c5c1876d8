/** The browser preview's entry point: the phone's `App`, with fakes for the device. */
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {createPreviewDependencies} from './preview/previewDependencies';
import {fillReactNativeWebGaps} from './preview/reactNativeWebGaps';
import {emulateTextScale} from './preview/textScale';

const parameters = new URLSearchParams(location.search);
const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html must have an element with id "root"');
}

fillReactNativeWebGaps();
if (parameters.has('textScale')) {
  emulateTextScale(Number(parameters.get('textScale')));
}

const dependencies = await createPreviewDependencies(parameters);
// On the phone, the fonts are available before the first layout.
await Promise.all(Array.from(document.fonts, font => font.load()));
createRoot(rootElement).render(<App dependencies={dependencies} />);
