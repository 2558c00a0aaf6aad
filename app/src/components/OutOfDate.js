import { Banner } from './Banner';

/** Says so when a query's last refetch failed and what is on screen is older. */
export const OutOfDate = ({ query }) =>
  Boolean(query.error && query.data) && (
    <Banner
      title="Showing what was last loaded"
      message={query.error.message}
      action="Retry"
      onPress={() => query.refetch()}
    />
  );
