import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { OutbidBanner } from '../components/alert/OutbidBanner';
import { BidSheet } from '../components/bidding/BidSheet';
import { ConnectionManager } from '../components/connection/ConnectionManager';
import { OfflineLayout } from '../components/connection/OfflineLayout';
import { colors } from '../constants/theme';
import { SignInScreen } from '../screens/SignInScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { restoreSession } from '../store/sessionThunks';
import { linking, startRememberingLinks } from './linking';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** Sign-in covers the screens of an expired session without unmounting them, so that drafts survive. */
export function SessionGate() {
  const dispatch = useAppDispatch();
  const isRestored = useAppSelector(state => state.session.isRestored);
  const userId = useAppSelector(state => state.session.user?.id);
  const isSignedIn = useAppSelector(selectIsSignedIn);

  useEffect(() => {
    if (!isRestored) {
      dispatch(restoreSession());
    }
  }, [dispatch, isRestored]);

  useEffect(() => (userId ? undefined : startRememberingLinks()), [userId]);

  // Android's back button must not pop the covered screens.
  useEffect(() => {
    if (!userId || isSignedIn) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => subscription.remove();
  }, [userId, isSignedIn]);

  return (
    <>
      {userId && (
        <View key={userId} aria-hidden={!isSignedIn} style={StyleSheet.absoluteFill}>
          {isSignedIn && <ConnectionManager />}
          <NavigationContainer ref={navigationRef} theme={theme} linking={linking}>
            <OfflineLayout>
              <RootNavigator />
            </OfflineLayout>
            <BidSheet />
            <OutbidBanner />
          </NavigationContainer>
        </View>
      )}
      {isRestored && !isSignedIn && (
        <View style={StyleSheet.absoluteFill}>
          <SignInScreen />
        </View>
      )}
    </>
  );
}
