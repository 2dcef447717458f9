import { useSettings } from '../../hooks/useSettings.js';
import { useSettingsForm } from '../../hooks/useSettingsForm.js';
import { parseRecipients } from '../../utils/input/recipients.js';
import { SIGNAL_DISPLAY_UNITS, SPEED_DISPLAY_UNITS } from '../../utils/present/units.js';
import { DurationChoice, EmailField } from '../fields.js';
import { Banner, Problem } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Choice } from '../ui/Choice.js';
import { Header } from '../ui/Header.js';
import { Screen } from '../ui/Screen.js';
import { Scroller } from '../ui/Scroller.js';
import { Text } from '../ui/Text.js';
import { AdvancedCard } from './AdvancedCard.js';

const asOptions = (units) => units.map((unit) => ({ value: unit, label: unit }));

const PRIVACY =
  'Tillworthy has no account and uploads nothing. A test only fetches two files from the test server, which sees your IP address as any website does. Your position is never read. Results stay on this phone, and in its own backup if it is an iPhone, until you send a report.';

export function SettingsScreen({ startsAtAdvanced }) {
  const settings = useSettings();
  const form = useSettingsForm();
  const { control, choose, save, confirmation, problem } = form;
  const bind = (name) => ({ value: settings[name], onChange: (value) => choose({ [name]: value }) });
  const advanced = <AdvancedCard form={form} startsOpen={startsAtAdvanced} />;

  const footer = (save || confirmation || problem) && (
    <>
      <Problem text={problem} />
      <Banner tone="yes" role="status" text={!problem && confirmation} />
      {save && <Button kind="primary" label="Save" onPress={save} />}
    </>
  );

  return (
    <Screen header={<Header title="Settings" />} footer={footer}>
      <Scroller>
        {startsAtAdvanced && advanced}
        <Card title="Defaults">
          <EmailField
            control={control}
            name="defaultEmail"
            label="Default recipient"
            parse={parseRecipients}
            onSubmitEditing={save}
          />
          <DurationChoice label="Default duration" {...bind('defaultDurationSec')} />
        </Card>
        <Card title="Units">
          <Choice label="Speed" options={asOptions(SPEED_DISPLAY_UNITS)} {...bind('speedUnit')} />
          <Choice
            label="Wi-Fi signal"
            options={asOptions(SIGNAL_DISPLAY_UNITS)}
            {...bind('wifiSignalUnit')}
          />
        </Card>
        {!startsAtAdvanced && advanced}
        <Card title="Privacy">
          <Text variant="small" color="muted">
            {PRIVACY}
          </Text>
          <Button kind="danger" icon="delete" label="Delete all data" onPress={form.deleteAll} />
        </Card>
        <Text variant="caption" color="muted" style={{ textAlign: 'center' }}>
          Tillworthy {form.version}
        </Text>
      </Scroller>
    </Screen>
  );
}
