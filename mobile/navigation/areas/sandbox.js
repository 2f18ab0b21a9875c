import { SandboxScreen } from '../../screens/sandbox/SandboxScreen';

export default [{ name: 'Sandbox', component: SandboxScreen, path: 'sandbox' }];
