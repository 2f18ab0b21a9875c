import './i18n.js';
import './styles/tokens.css';
import './styles/frame.css';
import './styles/controls.css';
import './styles/content.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { queryClient } from './api/queryClient.js';
import { App } from './App.jsx';
import { finishSignIn } from './pages/account/signIn.js';

const signInFault = await finishSignIn();

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <BrowserRouter basename={import.meta.env.BASE_URL.slice(0, -1)}>
        <App signInFault={signInFault} />
      </BrowserRouter>
    </QueryClientProvider>
  </StrictMode>,
);
