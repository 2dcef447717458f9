import { messageFor } from '../utils/refusal.js';
import { Button } from './ui/Button.js';
import { goHome } from './ui/Header.js';
import { Message } from './ui/Message.js';
import { Screen } from './ui/Screen.js';
import { Scroller } from './ui/Scroller.js';

function TroubleScreen({ children, ...message }) {
  return (
    <Screen footer={children}>
      <Scroller>
        <Message {...message} />
      </Scroller>
    </Screen>
  );
}

export function NotFound({ what }) {
  return (
    <TroubleScreen
      icon="missing"
      title={`${what} not found`}
      text="It may have been deleted, or the link is wrong."
    >
      <Button kind="primary" label="Go to Home" onPress={goHome} />
    </TroubleScreen>
  );
}

export function UnexpectedError({ retry }) {
  function leave() {
    goHome();
    retry();
  }
  return (
    <TroubleScreen
      icon="alert"
      tone="caution"
      title="Something went wrong"
      text="This screen could not be shown. Nothing has been deleted."
    >
      <Button kind="primary" label="Try again" onPress={retry} />
      <Button label="Go to Home" onPress={leave} />
    </TroubleScreen>
  );
}

export function StorageTrouble({ error, retry }) {
  const advice = messageFor(error, 'Free some space on the phone or restart it, then try again.');
  return (
    <TroubleScreen
      icon="database"
      tone="caution"
      title="Your results would not open"
      text={`${advice} Nothing has been deleted.`}
    >
      <Button kind="primary" label="Try again" onPress={retry} />
    </TroubleScreen>
  );
}

export function NoLiveTest() {
  return (
    <TroubleScreen
      icon="pause"
      title="No test is running"
      text="A test that was cut short is saved under its site, as incomplete."
    >
      <Button kind="primary" label="Go to Home" onPress={goHome} />
    </TroubleScreen>
  );
}
