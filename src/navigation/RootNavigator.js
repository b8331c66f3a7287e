import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import RecordingNotices from '@components/recording/RecordingNotices';
import DevicesScreen from '@screens/DevicesScreen';
import EncounterDetailScreen from '@screens/EncounterDetailScreen';
import EncountersScreen from '@screens/EncountersScreen';
import NewEncounterScreen from '@screens/NewEncounterScreen';
import NoteEditorScreen from '@screens/NoteEditorScreen';
import ProfileSettingsScreen from '@screens/ProfileSettingsScreen';
import ProfileSetupScreen from '@screens/ProfileSetupScreen';
import RecordingScreen from '@screens/RecordingScreen';
import SettingsScreen from '@screens/SettingsScreen';
import SignInScreen from '@screens/SignInScreen';
import SpeechModelsScreen from '@screens/SpeechModelsScreen';
import VerifyCodeScreen from '@screens/VerifyCodeScreen';
import { useSessionStore } from '@store/sessionStore';
import RouteFrame from './RouteFrame';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator();

// Each flow opens on its first screen.
const screensByFlow = {
  signIn: { SignIn: SignInScreen, VerifyCode: VerifyCodeScreen },
  profileSetup: { ProfileSetup: ProfileSetupScreen },
  main: {
    Encounters: EncountersScreen,
    NewEncounter: NewEncounterScreen,
    Recording: RecordingScreen,
    EncounterDetail: EncounterDetailScreen,
    NoteEditor: NoteEditorScreen,
    Settings: SettingsScreen,
    ProfileSettings: ProfileSettingsScreen,
    SpeechModels: SpeechModelsScreen,
    Devices: DevicesScreen,
  },
};

function selectFlow({ status, user }) {
  if (status === 'signedOut') {
    return 'signIn';
  }
  return user.displayName ? 'main' : 'profileSetup';
}

const renderRouteFrame = layoutProps => <RouteFrame {...layoutProps} />;

export default function RootNavigator() {
  const flow = useSessionStore(selectFlow);
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();

  const openRecording = encounterId =>
    navigationRef.navigate('Recording', { encounterId }, { pop: true });
  const openEncounter = encounterId =>
    navigationRef.navigate('EncounterDetail', { encounterId, tab: 'Notes' });

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        screenLayout={renderRouteFrame}
        screenOptions={{ headerShown: false }}
      >
        {Object.entries(screensByFlow[flow]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {flow === 'main' && (
        <RecordingNotices
          onOpenRecording={openRecording}
          onOpenEncounter={openEncounter}
        />
      )}
    </NavigationContainer>
  );
}
