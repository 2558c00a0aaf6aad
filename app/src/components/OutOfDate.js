import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useId } from 'react';
import { create } from 'zustand';
import { Banner } from './Banner';

const useWarnings = create(() => ({ all: [] }));

// A screen may show several queries, and they fail together, so only its first warning is drawn.
const Warning = ({ query }) => {
  const id = useId();
  const screen = useContext(NavigationRouteContext)?.key;
  useEffect(() => {
    useWarnings.setState(({ all }) => ({ all: [...all, { id, screen }] }));
    return () => useWarnings.setState(({ all }) => ({ all: all.filter((other) => other.id !== id) }));
  }, [id, screen]);
  const isFirst = useWarnings(({ all }) => all.find((other) => other.screen === screen)?.id === id);
  return (
    isFirst && (
      <Banner
        title="Showing what was last loaded"
        message={query.error.message}
        action="Retry"
        onPress={() => query.refetch()}
      />
    )
  );
};

/** Says so when a query's last refetch failed and what is on screen is older. */
export const OutOfDate = ({ query }) => Boolean(query.error && query.data) && <Warning query={query} />;
