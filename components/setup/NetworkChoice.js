import { NETWORK_NAMES, networkLabel } from '../../utils/rules/words/phrases.js';
import { Banner } from '../ui/Banner.js';
import { Choice } from '../ui/Choice.js';
import { Column } from '../ui/layout.js';

const HOW_TO_JOIN = { wifi: "join the site's Wi-Fi first", cellular: 'turn off Wi-Fi first' };

function warningFor(active, chosen) {
  if (active === null) return 'The phone has no connection. Turn on Wi-Fi or mobile data.';
  if (active === undefined || active === chosen) return null;
  return `The phone is on ${NETWORK_NAMES[active]}, so that is what would be tested. To test ${NETWORK_NAMES[chosen]}, ${HOW_TO_JOIN[chosen]}.`;
}

export function NetworkChoice({ active, chosen, onChange }) {
  const options = Object.keys(HOW_TO_JOIN).map((value) => ({
    value,
    label: networkLabel(value),
    detail: value === active ? 'Connected now' : 'Not in use',
  }));
  return (
    <Column gap="sm">
      <Choice label="Network" options={options} value={chosen} onChange={onChange} />
      <Banner role="alert" text={warningFor(active, chosen)} />
    </Column>
  );
}
