import { router } from 'expo-router';
import { useState } from 'react';
import { SvgXml } from 'react-native-svg';
import { useLiveRun } from '../../hooks/useLiveRun.js';
import { useToday } from '../../hooks/useToday.js';
import { logoSvg } from '../../styles/logo.js';
import { SPACE } from '../../styles/tokens.js';
import { sitesMatching } from '../../utils/input/siteText.js';
import { Button } from '../ui/Button.js';
import { Input } from '../ui/Field.js';
import { Column, Row } from '../ui/layout.js';
import { Message } from '../ui/Message.js';
import { Screen } from '../ui/Screen.js';
import { List } from '../ui/Scroller.js';
import { Text } from '../ui/Text.js';
import { SiteCard } from './SiteCard.js';
import { TerminalPicture } from './TerminalPicture.js';

const LOGO = logoSvg();
const SITES_ON_ONE_SCREEN = 6;

export function HomeScreen({ sites }) {
  const today = useToday();
  const [query, setQuery] = useState('');
  const isTesting = useLiveRun('phase') === 'running';
  const isSearchable = sites.length > SITES_ON_ONE_SCREEN;
  const startLabel = sites.length > 0 ? 'New test' : 'Start a test';

  const header = (
    <Column gap="sm" style={{ paddingTop: SPACE.sm }}>
      <Row gap="md">
        <SvgXml xml={LOGO} width={36} height={36} aria-hidden />
        <Column fill>
          <Text variant="title" role="heading">
            Tillworthy
          </Text>
        </Column>
        <Button kind="link" label="Settings" onPress={() => router.navigate('/settings')} />
      </Row>
      {isSearchable && (
        <Input
          aria-label="Search sites"
          placeholder="Search sites"
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
    </Column>
  );

  const nothingToList =
    sites.length > 0 ? (
      <Message icon="search" title="No site matches" text="Check the spelling, or try part of the name." />
    ) : (
      <Message
        picture={<TerminalPicture />}
        title="No tests yet"
        text="Find out in five minutes whether a connection is reliable enough for a card terminal."
      />
    );

  return (
    <Screen
      header={header}
      footer={
        <Button
          kind="primary"
          label={isTesting ? 'Back to the running test' : startLabel}
          onPress={() => router.navigate(isTesting ? '/live' : '/new-test')}
        />
      }
    >
      <List
        gap="md"
        data={isSearchable ? sitesMatching(sites, query) : sites}
        initialNumToRender={SITES_ON_ONE_SCREEN + 1}
        renderItem={({ item }) => <SiteCard site={item} today={today} />}
        ListEmptyComponent={nothingToList}
      />
    </Screen>
  );
}
