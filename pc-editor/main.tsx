import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';

import { App } from './app';
import { createPageStore } from './store/store';

createRoot(document.getElementById('root')!).render(
  <Provider store={createPageStore(sessionStorage)}>
    <App />
  </Provider>,
);
