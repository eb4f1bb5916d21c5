import { createRoot } from 'react-dom/client';
import App from '../App';
import { getLanguage } from '../src/i18n';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import './preview.css';

const adapters = createBrowserAdapters(new URLSearchParams(location.search));
document.documentElement.lang = getLanguage(adapters.getDeviceLocale());
createRoot(document.getElementById('root')!).render(
  <App adapters={adapters} />,
);
