import { router } from 'expo-router';
import { useState } from 'react';
import { useSiteDeletions } from '../../hooks/useSiteActions.js';
import { useToday } from '../../hooks/useToday.js';
import { Problem } from '../ui/Banner.js';
import { Button, ButtonRow } from '../ui/Button.js';
import { Heading } from '../ui/Card.js';
import { Header } from '../ui/Header.js';
import { Column } from '../ui/layout.js';
import { Screen } from '../ui/Screen.js';
import { List } from '../ui/Scroller.js';
import { Text } from '../ui/Text.js';
import { PeakChecklist } from './PeakChecklist.js';
import { RunRow } from './RunRow.js';
import { SiteEditor } from './SiteEditor.js';

export function SiteScreen({ site }) {
  const today = useToday();
  const { deleteRun, deleteSite } = useSiteDeletions(site);
  const [editedField, setEditedField] = useState(null);
  if (editedField)
    return <SiteEditor site={site} firstField={editedField} onDone={() => setEditedField(null)} />;

  const overview = (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="title">{site.name}</Text>
        {site.note && <Text color="muted">{site.note}</Text>}
      </Column>
      <ButtonRow>
        <Button label="Rename" onPress={() => setEditedField('name')} />
        <Button label={site.note ? 'Edit note' : 'Add note'} onPress={() => setEditedField('note')} />
      </ButtonRow>
      <PeakChecklist runs={site.runs} today={today} />
      <Column>
        <Heading>Tests</Heading>
        <Text variant="caption" color="muted">
          {site.runs.length > 0
            ? 'Swipe or hold a test to delete it.'
            : 'None here. Run one to get a verdict.'}
        </Text>
      </Column>
    </Column>
  );
  const footer = (
    <>
      <Problem text={deleteRun.problem ?? deleteSite.problem} />
      <Button
        kind="primary"
        label="Run another test"
        onPress={() => router.navigate(`/new-test?siteId=${site.id}`)}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header title="Site" action={<Button kind="link" label="Delete site" onPress={deleteSite.run} />} />
      }
      footer={footer}
    >
      <List
        gap="sm"
        data={site.runs}
        initialNumToRender={5}
        ListHeaderComponent={overview}
        renderItem={({ item }) => <RunRow run={item} today={today} onDelete={() => deleteRun.run(item.id)} />}
      />
    </Screen>
  );
}
