import { useEffect } from 'react';
import { isAnySheetOpen } from '../components/sheetStack';
import { takeUpdatesWhen } from '../services/device/updates';
import { outboxOf } from '../services/outbox';

const isAtFirstScreen = (tab) => !tab.state || tab.state.routes.length === 1;

/** Takes a new version only when nothing can be lost: no form or sheet open in any tab, and nothing waiting to be sent. */
export const useQuietUpdates = (navigationRef, userId) =>
  useEffect(() => {
    // At sign-in the app is put away to fetch the code, and must still be waiting for it.
    if (!userId) return undefined;
    const isSending = () =>
      outboxOf(userId)
        .getSnapshot()
        .items.some((item) => item.state !== 'refused');
    return takeUpdatesWhen(
      () => navigationRef.getRootState().routes.every(isAtFirstScreen) && !isAnySheetOpen() && !isSending(),
    );
  }, [navigationRef, userId]);
