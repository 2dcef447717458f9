import { memo } from 'react';
import { useLiveRun } from '../../hooks/useLiveRun.js';
import { Banner, Problem } from '../ui/Banner.js';

export const Notices = memo(function Notices({ run, nothingAnswered, switchNotice }) {
  const saveFailed = useLiveRun('saveFailed');
  return (
    <>
      {saveFailed && (
        <Problem text="Readings are not being saved, perhaps because the phone is full. The test goes on and keeps trying, so leave the app open." />
      )}
      {nothingAnswered && (
        <Banner
          role="alert"
          text="Nothing has answered since the start. This network may have a sign-in page, which a terminal cannot complete."
        />
      )}
      <Banner role="alert" icon="switch" text={switchNotice} />
      {run.signalAccess === 'denied' && (
        <Banner
          tone="brand"
          text="Location permission is off, so signal is not read. You still get a verdict."
        />
      )}
    </>
  );
});
