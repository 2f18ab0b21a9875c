import { ProfileScreen } from '../../screens/account/ProfileScreen';

export default [{ name: 'Profile', component: ProfileScreen, path: 'profile' }];
