// What Sentry may be told, by the server and by the app: the kind of error and where in the code it happened.
// Listed fields are kept and all others dropped. An error's message goes too, as it can quote an email, a name or a request.
import { pick } from './collections.js';

const EVENT = ['event_id', 'timestamp', 'platform', 'level', 'release', 'dist', 'environment', 'sdk', 'debug_meta'];
const TAGS = ['where', 'code'];
const FRAME = ['function', 'lineno', 'colno', 'in_app'];

// In a browser a frame's file can be the page's own address, which names records.
const bareFrame = (frame) => ({ ...pick(frame, FRAME), filename: frame.filename?.split(/[?#]/)[0] });

const bareException = ({ type, mechanism, stacktrace }, where) => ({
  type,
  value: where,
  mechanism: mechanism && pick(mechanism, ['type', 'handled']),
  stacktrace: { frames: (stacktrace?.frames ?? []).filter((frame) => frame.lineno).map(bareFrame) },
});

const anonymous = (event) => {
  const tags = pick(event.tags ?? {}, TAGS);
  const values = (event.exception?.values ?? []).map((exception) =>
    bareException(exception, tags.where ?? 'Unhandled error'),
  );
  return { ...pick(event, EVENT), tags, exception: { values } };
};

export const PRIVATE_REPORTING = { beforeSend: anonymous, maxBreadcrumbs: 0, sendClientReports: false };
