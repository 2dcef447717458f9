import { useState } from 'react';
import { SPACE } from '../../styles/tokens.js';
import { parseProbeAddress } from '../../utils/input/probeAddress.js';
import { Banner, Problem } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Field } from '../ui/Field.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

export function AdvancedCard({ form: { control, check, resetAddresses, hasAddressError }, startsOpen }) {
  const [wasOpened, setOpened] = useState(startsOpen);
  const isOpen = wasOpened || hasAddressError;

  return (
    <Card>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpened(!isOpen)}
        style={{ marginVertical: -SPACE.sm }}
      >
        <Row spread>
          <Text variant="heading">Advanced</Text>
          <Icon name={isOpen ? 'collapse' : 'expand'} />
        </Row>
      </Touchable>
      {isOpen && (
        <>
          <Text variant="small" color="muted">
            A test times two files on a test server: one of about 1 MB for speed, and a tiny one for latency.
          </Text>
          <AddressField
            control={control}
            name="testFileUrl"
            label="Test file address"
            finding={check.result?.download}
          />
          <AddressField
            control={control}
            name="latencyUrl"
            label="Latency address"
            finding={check.result?.latency}
          />
          <Problem text={check.problem} />
          <Button label="Check addresses" busy={check.isPending} onPress={check.run} />
          <Button kind="link" label="Reset addresses" onPress={resetAddresses} />
        </>
      )}
    </Card>
  );
}

function AddressField({ finding, ...props }) {
  return (
    <Field
      parse={parseProbeAddress}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="https://"
      {...props}
    >
      {finding && <Banner role="status" tone={finding.ok ? 'yes' : 'no'} text={finding.message} />}
    </Field>
  );
}
