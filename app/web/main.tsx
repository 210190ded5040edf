import { createRoot } from 'react-dom/client';

import { registerAlertHandlers } from '@background/register';
import i18n from '@i18n/index';

import App from '../App';

const labelPage = (): void => {
  document.documentElement.lang = i18n.language;
  document.title = i18n.t('shell:appName');
};
labelPage();
i18n.on('languageChanged', labelPage);

registerAlertHandlers();
createRoot(document.getElementById('root')!).render(<App />);
