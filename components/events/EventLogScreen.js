import { useMemo, useState } from 'react';
import { SPACE } from '../../styles/tokens.js';
import { eventFilters, eventLine, logItems } from '../../utils/present/eventRows.js';
import { Chip } from '../ui/Chip.js';
import { Header } from '../ui/Header.js';
import { Row } from '../ui/layout.js';
import { Message } from '../ui/Message.js';
import { Screen } from '../ui/Screen.js';
import { List } from '../ui/Scroller.js';
import { LogItem } from './LogItem.js';

export function EventLogScreen({ report: { events, run, units, siteName } }) {
  const [filter, setFilter] = useState(null);
  const [openKeys, setOpenKeys] = useState([]);
  const items = useMemo(() => logItems(events, filter, openKeys), [events, filter, openKeys]);
  const toggle = ({ key, isOpen }) =>
    setOpenKeys(isOpen ? openKeys.filter((open) => open !== key) : [...openKeys, key]);
  const isClean = events.length === 0;

  const filters = (
    <Row wrap role="radiogroup" aria-label="Type of event" style={{ rowGap: 0, marginBottom: SPACE.sm }}>
      {eventFilters(events).map(({ type, title, count }) => (
        <Chip
          key={title}
          role="radio"
          label={title}
          count={count}
          isChosen={type === filter}
          aria-checked={type === filter}
          onPress={() => setFilter(type)}
        />
      ))}
    </Row>
  );

  const nothingToList = isClean ? (
    <Message
      icon="clean"
      tone="yes"
      title="Nothing to report"
      text="This test logged no drops, failed requests or slow moments."
    />
  ) : (
    <Message icon="filter" title="None of this type" text="Choose All to see what this test did log." />
  );

  return (
    <Screen header={<Header title="Event log" subtitle={siteName} />}>
      <List
        data={items}
        initialNumToRender={14}
        ListHeaderComponent={isClean ? null : filters}
        ListEmptyComponent={nothingToList}
        renderItem={({ item, index }) => (
          <LogItem
            item={item}
            line={eventLine(item.events, run, units)}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onToggle={() => toggle(item)}
          />
        )}
      />
    </Screen>
  );
}
