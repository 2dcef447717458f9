import { sitesMatching } from '../../utils/input/siteText.js';
import { Chip } from '../ui/Chip.js';
import { Column, Row } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

const MOST_OFFERED = 4;

/** The latest sites whose names contain what has been typed. */
export function SavedSites({ sites, typed, onPick }) {
  const offered = sitesMatching(sites, typed).slice(0, MOST_OFFERED);
  if (offered.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        Or pick a saved site
      </Text>
      <Row wrap style={{ rowGap: 0 }}>
        {offered.map((site) => (
          <Chip key={site.id} label={site.name} onPress={() => onPick(site)} />
        ))}
      </Row>
    </Column>
  );
}
