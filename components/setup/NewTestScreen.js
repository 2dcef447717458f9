import { router } from 'expo-router';
import { useNewTest } from '../../hooks/useNewTest.js';
import { DurationChoice, NoteField, SiteNameField } from '../fields.js';
import { Banner, Problem } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { Header } from '../ui/Header.js';
import { Screen } from '../ui/Screen.js';
import { Scroller } from '../ui/Scroller.js';
import { Text } from '../ui/Text.js';
import { NetworkChoice } from './NetworkChoice.js';
import { SavedSites } from './SavedSites.js';

const PERMISSION_NOTES = {
  undetermined:
    'Start will ask for location permission, which Android needs to read signal strength. Your position is never read.',
  denied: 'Location permission is off, so this test will not read signal strength.',
};

export function NewTestScreen({ sites, siteId }) {
  const {
    control,
    setValue,
    values,
    existingSite,
    activeNetwork,
    chosenNetwork,
    permission,
    hasAddresses,
    start,
  } = useNewTest(sites, siteId);

  const footer = (
    <>
      <Problem text={start.problem} />
      {permission in PERMISSION_NOTES && (
        <Text variant="caption" color="muted">
          {PERMISSION_NOTES[permission]}
        </Text>
      )}
      <Button
        kind="primary"
        label={activeNetwork === null ? 'No network' : 'Start test'}
        disabled={activeNetwork === null || !hasAddresses}
        busy={start.isPending}
        onPress={start.run}
      />
    </>
  );

  return (
    <Screen header={<Header title="New test" />} footer={footer}>
      <Scroller gap="lg">
        {!hasAddresses && (
          <Banner
            title="No test server is set"
            text="A test needs the addresses of two files to measure against. Whoever gave you this app has them."
          >
            <Button label="Enter the addresses" onPress={() => router.navigate('/settings?open=advanced')} />
          </Banner>
        )}
        <SiteNameField
          control={control}
          placeholder="Shop, stall or counter"
          hint={existingSite && `This test will be added to “${existingSite.name}”.`}
        />
        {!existingSite && (
          <SavedSites sites={sites} typed={values.name} onPick={(site) => setValue('name', site.name)} />
        )}
        <NoteField
          control={control}
          placeholder="Where the terminal will stand, which router…"
          hint={existingSite?.note && 'The site keeps its own note. This one stays with this test.'}
        />
        <DurationChoice
          label="Duration"
          value={values.durationSec}
          onChange={(value) => setValue('durationSec', value)}
        />
        <NetworkChoice
          active={activeNetwork}
          chosen={chosenNetwork}
          onChange={(value) => setValue('network', value)}
        />
        <Banner
          tone="brand"
          icon="place"
          text="Put the phone where the terminal will stand, and leave it there with this app open."
        />
      </Scroller>
    </Screen>
  );
}
