import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { createQueryClient } from '../queries/core';
import { hideSplash } from '../services/device/splash';
import { useSession } from '../services/session';
import { colours } from '../utils/theme';
import { linking } from './linking';
import { SignedIn } from './SignedIn';
import { SignedOut } from './SignedOut';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.sheet } };
const TITLE = { formatter: () => 'Putlog' };

const Visit = ({ user, expired }) => {
  const [client] = useState(createQueryClient);
  const signedIn = Boolean(user?.id) && !expired;
  return (
    <QueryClientProvider client={client}>
      <NavigationContainer theme={THEME} documentTitle={TITLE} linking={signedIn ? linking : undefined} onReady={hideSplash}>
        {signedIn ? <SignedIn /> : <SignedOut needsCompany={Boolean(user) && !expired} mayClock={Boolean(user?.id)} />}
      </NavigationContainer>
    </QueryClientProvider>
  );
};

/** Each person starts with empty screens and an empty cache, so nothing of the last one shows. */
export const Root = () => {
  const { user, expired } = useSession();
  return <Visit key={`${user?.id} ${expired}`} user={user} expired={expired} />;
};
