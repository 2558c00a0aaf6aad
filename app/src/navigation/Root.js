import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { CrashGuard } from '../components/CrashGuard';
import { createQueryClient } from '../queries/core';
import { Reminders } from '../scenes/Notices/Reminders';
import { reportCrash } from '../services/crashReports';
import { hideSplash } from '../services/device/splash';
import { useSession } from '../services/session';
import { cacheOf } from '../services/stored';
import { colours } from '../utils/theme';
import { linking } from './linking';
import { SignedIn } from './SignedIn';
import { SignedOut } from './SignedOut';
import { useQuietUpdates } from './useQuietUpdates';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.sheet } };
const AT_HOME = { routes: [{ name: 'HomeTab' }] };
const TITLE = { formatter: () => 'Putlog' };

const Visit = ({ user, expired, isFirst }) => {
  const [client] = useState(createQueryClient);
  const signedIn = Boolean(user?.id) && !expired;
  const navigationRef = useNavigationContainerRef();
  useQuietUpdates(navigationRef, signedIn && user.id);
  return (
    <QueryClientProvider client={client}>
      <NavigationContainer
        ref={navigationRef}
        theme={THEME}
        documentTitle={TITLE}
        linking={signedIn ? linking : undefined}
        initialState={signedIn && !isFirst ? AT_HOME : undefined}
        onReady={hideSplash}
      >
        {signedIn ? <SignedIn /> : <SignedOut needsCompany={Boolean(user) && !expired} mayClock={Boolean(user?.id)} />}
        <Reminders />
      </NavigationContainer>
    </QueryClientProvider>
  );
};

// A crash in the first render means that navigation is never ready, and the splash would cover the way out.
const onCrash = (error) => {
  hideSplash();
  reportCrash(error);
};

/** Each person starts at Home with an empty cache, so nothing of the last one shows. */
export const Root = () => {
  const { user, expired } = useSession();
  const visit = `${user?.id} ${expired}`;
  const [firstVisit, setFirstVisit] = useState(visit);
  if (firstVisit && visit !== firstVisit) setFirstVisit(null);
  const startAgain = () => {
    if (user?.id) cacheOf(user.id).clear();
    setFirstVisit(null);
  };
  return (
    <CrashGuard key={visit} onCrash={onCrash} onRestart={startAgain}>
      <Visit user={user} expired={expired} isFirst={visit === firstVisit} />
    </CrashGuard>
  );
};
