import { createRoot } from 'react-dom/client';

import { PinForm } from './session/pin-form';

createRoot(document.getElementById('root')!).render(<PinForm />);
