import OnboardingScreen from '../screens/auth/OnboardingScreen';
import SignInCodeScreen from '../screens/auth/SignInCodeScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import GoProScreen from '../screens/pro/GoProScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';
import BlockedUsersScreen from '../screens/safety/BlockedUsersScreen';
import ReportHistoryScreen from '../screens/safety/ReportHistoryScreen';
import ReportScreen from '../screens/safety/ReportScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import EditProfileScreen from '../screens/settings/EditProfileScreen';
import NotificationSettingsScreen from '../screens/settings/NotificationSettingsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import {RootStack, SLIDE_UP_OPTIONS} from './RootStack';

export function renderSignInScreens() {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Welcome" component={WelcomeScreen} />
      <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
    </RootStack.Group>
  );
}

export function renderOnboardingScreens() {
  return <RootStack.Screen name="Onboarding" component={OnboardingScreen} />;
}

export function renderAccountScreens() {
  return (
    <RootStack.Group>
      <RootStack.Screen name="Profile" component={ProfileScreen} />
      <RootStack.Screen name="Settings" component={SettingsScreen} />
      <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
      <RootStack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
      <RootStack.Screen name="About" component={AboutScreen} />
      <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <RootStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <RootStack.Screen name="ReportHistory" component={ReportHistoryScreen} />
      <RootStack.Screen
        name="Report"
        component={ReportScreen}
        options={SLIDE_UP_OPTIONS}
      />
      <RootStack.Screen
        name="GoPro"
        component={GoProScreen}
        options={SLIDE_UP_OPTIONS}
      />
    </RootStack.Group>
  );
}
